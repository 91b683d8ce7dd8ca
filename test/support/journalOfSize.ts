import { encodeJournal } from '@/storage/journalCodec';

import { buildEntry, buildJournal, getDateBeforeToday } from './builders';

/** Builds a journal whose document is exactly `byteCount` UTF-8 bytes, mostly of three-byte characters. */
export function buildJournalOfSize(byteCount) {
  const buildWithNote = (note) =>
    buildJournal({
      entries: [
        buildEntry({ date: getDateBeforeToday(100), note }),
        buildEntry({ date: getDateBeforeToday(1) }),
      ],
    });
  const paddingBytes = byteCount - Buffer.byteLength(encodeJournal(buildWithNote('')));
  return buildWithNote('雨'.repeat(Math.floor(paddingBytes / 3)) + 'a'.repeat(paddingBytes % 3));
}
