/** File contents by URI. */
export const files = new Map();

/** `interruptedStep` is the step that fails next: 'write' part-way, or 'move' after its delete. */
export const faults = { interruptedStep: null };

function throwIfInterrupted(step) {
  if (faults.interruptedStep !== step) return;
  faults.interruptedStep = null;
  throw new Error(`Interrupted during ${step}`);
}

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

/** The part of expo-file-system that the services use, following its iOS implementation. */
export class File extends Path {
  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(files.get(this.uri));
  }

  text = async () => files.get(this.uri);
  bytes = async () => new Uint8Array(Buffer.from(files.get(this.uri)));
  delete = () => files.delete(this.uri);

  write(text) {
    files.set(this.uri, text.slice(0, 2));
    throwIfInterrupted('write');
    files.set(this.uri, text);
  }

  async move(destination, { overwrite } = {}) {
    if (overwrite) destination.delete();
    throwIfInterrupted('move');
    if (destination.exists) throw new Error('Destination already exists');
    files.set(destination.uri, files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory extends Path {
  static pickDirectoryAsync = jest.fn(async () => new Directory('picked'));

  get exists() {
    return this.list().length > 0;
  }

  create = () => undefined;
  delete = () => this.list().forEach((file) => file.delete());
  list = () =>
    [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));

  createFile(name) {
    const file = new File(this, name);
    if (file.exists) throw new Error('File already exists');
    files.set(file.uri, '');
    return file;
  }
}

export const Paths = { document: 'document' };
