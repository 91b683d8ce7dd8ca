import type { RecoveryFiles } from '@/services/recoveryFiles';

/** The file write blocks the JavaScript thread, so it waits until the screen has responded. */
export const COPY_DELAY_MS = 400;

/**
 * Returns a function that schedules `text` to become the recovery copy. Writes never overlap, and a
 * burst of calls writes only its last text. A failed write is left for the next call to repair.
 */
export function createRecoveryCopyWriter(recoveryFiles: RecoveryFiles): (text: string) => void {
  let pendingText: string | null = null;
  let isRunning = false;

  async function writePendingTexts(): Promise<void> {
    isRunning = true;
    while (pendingText !== null) {
      await new Promise((resolve) => setTimeout(resolve, COPY_DELAY_MS));
      const text = pendingText;
      pendingText = null;
      await recoveryFiles.writeCopy(text).catch(() => undefined);
    }
    isRunning = false;
  }

  return (text) => {
    pendingText = text;
    if (!isRunning) void writePendingTexts();
  };
}
