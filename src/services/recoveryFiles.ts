import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Files in the app's document directory, which outlive a loss of the key-value storage. */
export interface RecoveryFiles {
  /** Resolves with null when there is no copy. */
  readCopy: () => Promise<string | null>;
  /** A crash at any point leaves either the previous copy or the new one. Calls must not overlap. */
  writeCopy: (text: string) => Promise<void>;
  /** Keeps the text of a journal that is about to be replaced, in a new file. */
  writeSetAsideFile: (text: string) => Promise<void>;
  deleteSetAsideFiles: () => Promise<void>;
}

// Created per use, because `move` changes the URI of the object that it is called on.
const getCopyFile = (): File => new File(Paths.document, 'recovery-copy.json');
const getTemporaryFile = (): File => new File(Paths.document, 'recovery-copy.tmp');
const getSetAsideDirectory = (): Directory => new Directory(Paths.document, 'set-aside');

/** On both platforms an overwriting `move` deletes the destination, then renames the source. */
async function completeInterruptedMove(): Promise<void> {
  if (!getCopyFile().exists && getTemporaryFile().exists)
    await getTemporaryFile().move(getCopyFile());
}

/** Turns the throw of a synchronous file call into a rejection. */
function runAsync(operation: () => void): Promise<void> {
  return Promise.resolve().then(operation);
}

export const deviceRecoveryFiles: RecoveryFiles = {
  readCopy: async () => {
    await completeInterruptedMove();
    return getCopyFile().exists ? getCopyFile().text() : null;
  },

  writeCopy: async (text) => {
    await completeInterruptedMove();
    getTemporaryFile().write(text);
    await getTemporaryFile().move(getCopyFile(), { overwrite: true });
  },

  writeSetAsideFile: (text) =>
    runAsync(() => {
      getSetAsideDirectory().create({ idempotent: true });
      new File(getSetAsideDirectory(), `${randomUUID()}.txt`).write(text);
    }),

  deleteSetAsideFiles: () =>
    runAsync(() => {
      if (getSetAsideDirectory().exists) getSetAsideDirectory().delete();
    }),
};
