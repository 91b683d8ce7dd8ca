import type { WriteStatus } from '@/storage/journalRepository';

const WRITE_ERROR_MESSAGES: Record<WriteStatus, string | null> = {
  saved: null,
  failed: "Couldn't save. Try again.",
  tooLarge:
    'Your journal is full, so this wasn’t saved. Everything already in it is safe. Save a copy in Settings, then delete some older entries to make room.',
};

export function getWriteErrorMessage(status: WriteStatus): string | null {
  return WRITE_ERROR_MESSAGES[status];
}
