import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

export type PickFileResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface OutputFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Both methods reject when the file cannot be read or written. */
export interface FileAccess {
  /** A file larger than `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  /** Writes into a directory that the user picks, and never over an existing file. */
  saveFile: (file: OutputFile) => Promise<'saved' | 'cancelled'>;
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const { assets } = await getDocumentAsync({
    // Android reports many different types for a CSV file.
    type: '*/*',
    // Android would copy a file of any size on its main thread. iOS would leave a second copy.
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return { status: 'cancelled' };

  const file = new File(assets[0].uri);
  try {
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', bytes: await file.bytes() };
  } finally {
    // The iOS picker returns a temporary copy. The Android picker returns the user's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

/** `createFile` throws on iOS when the name is taken, as by a second backup on the same day. */
function findUnusedName(directory: Directory, name: string): string {
  const takenNames = new Set(directory.list().map((item) => item.name));
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate); copyNumber += 1) {
    candidate = name.replace(/\.\w+$/, `-${copyNumber}$&`);
  }
  return candidate;
}

async function saveFile({ name, mimeType, text }: OutputFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  const file = directory.createFile(findUnusedName(directory, name), mimeType);
  try {
    file.write(text);
  } catch (error) {
    // An incomplete file would look like a backup.
    file.delete();
    throw error;
  }
  return 'saved';
}

export const deviceFileAccess: FileAccess = { pickFile, saveFile };
