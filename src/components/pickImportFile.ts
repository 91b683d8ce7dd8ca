import {
  getImportErrorMessage,
  IMPORT_FILE_MAX_BYTES,
  type ImportFailure,
} from '@/domain/import/importErrors';
import type { FileAccess } from '@/services/fileAccess';

type PickResult<Content> =
  Content | { status: 'cancelled' } | { status: 'failed'; message: string };

/** Lets the user choose a file, and returns what `readFile` makes of it or a message with the cause. */
export async function pickImportFile<Content extends { status: 'read' }>(
  fileAccess: FileAccess,
  readFile: (bytes: Uint8Array) => Content | ImportFailure | Promise<Content | ImportFailure>,
): Promise<PickResult<Content>> {
  const picked = await fileAccess.pickFile(IMPORT_FILE_MAX_BYTES).catch(() => null);
  if (picked === null) {
    return {
      status: 'failed',
      message:
        'Couldn’t open that file. If it is in the cloud, download it to this phone and try again.',
    };
  }
  if (picked.status === 'cancelled') return picked;
  if (picked.status === 'tooLarge') {
    return { status: 'failed', message: getImportErrorMessage({ code: 'tooLarge' }) };
  }

  const result = await readFile(picked.bytes);
  return result.status === 'failed'
    ? { status: 'failed', message: getImportErrorMessage(result.error) }
    : result;
}
