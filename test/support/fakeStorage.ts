import { decodeJournal } from '@/storage/journalCodec';
import { JOURNAL_KEY } from '@/storage/journalRepository';

/** The size of Android's cursor window. */
export const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with the failures of the real one. */
export class FakeStorage {
  values = new Map();
  writeCount = 0;
  isRejectingWrites = false;
  /** 'normal', 'rejecting', 'rejectingOnce' or 'returningNull'. */
  readMode = 'normal';

  constructor(text = null) {
    if (text !== null) this.values.set(JOURNAL_KEY, text);
  }

  get text() {
    return this.values.get(JOURNAL_KEY) ?? null;
  }

  get journal() {
    return decodeJournal(this.text).journal;
  }

  /** iOS: the next read rejects, and later reads return null although the value is still on disk. */
  rejectThenReturnNull() {
    this.readMode = 'rejectingOnce';
  }

  /** Android: one failed open deletes the database. */
  wipeDatabase() {
    this.values.clear();
  }

  getItem = async (key) => {
    if (this.readMode === 'returningNull') return null;
    if (this.readMode !== 'normal') {
      if (this.readMode === 'rejectingOnce') this.readMode = 'returningNull';
      throw new Error('Read rejected');
    }
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  };

  setItem = async (key, value) => {
    if (this.isRejectingWrites) throw new Error('Write rejected');
    this.writeCount += 1;
    this.values.set(key, value);
  };
}
