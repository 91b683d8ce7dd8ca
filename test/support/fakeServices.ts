import { getLocalDateKey } from '@/domain/dateKey';
import { encodeJournal } from '@/storage/journalCodec';

import { TIMESTAMP } from './builders';
import { FakeStorage } from './fakeStorage';

class FakeRecoveryFiles {
  setAsideTexts = [];
  writeCount = 0;
  isRejectingReads = false;
  isRejectingWrites = false;

  constructor(copyText = null) {
    this.copyText = copyText;
  }

  recordWrite() {
    if (this.isRejectingWrites) throw new Error('Write rejected');
    this.writeCount += 1;
  }

  readCopy = async () => {
    if (this.isRejectingReads) throw new Error('Read rejected');
    return this.copyText;
  };

  writeCopy = async (text) => {
    this.recordWrite();
    this.copyText = text;
  };

  writeSetAsideFile = async (text) => {
    this.recordWrite();
    this.setAsideTexts.push(text);
  };

  deleteSetAsideFiles = async () => {
    this.recordWrite();
    this.setAsideTexts = [];
  };
}

class FakeFileAccess {
  /** The content of the file that the user will pick. Null cancels the picker. */
  nextFile = null;
  savedFiles = [];
  isCancellingSaves = false;
  isRejecting = false;

  pickFile = async (maxByteCount) => {
    if (this.isRejecting) throw new Error('Read rejected');
    if (this.nextFile === null) return { status: 'cancelled' };
    const bytes = new Uint8Array(Buffer.from(this.nextFile));
    return bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', bytes };
  };

  saveFile = async (file) => {
    if (this.isRejecting) throw new Error('Write rejected');
    if (this.isCancellingSaves) return 'cancelled';
    this.savedFiles.push(file);
    return 'saved';
  };
}

/** Stands still until a test sets `timestamp` or `timeZone`. */
function createFakeClock(timestamp, timeZone) {
  const clock = {
    timestamp,
    timeZone,
    getTimestamp: () => clock.timestamp,
    getToday: () => getLocalDateKey(clock.timestamp, clock.timeZone),
  };
  return clock;
}

export function createFakeServices({
  journal,
  storedText = journal ? encodeJournal(journal) : null,
  copyText = null,
  time,
  timeZone = 'UTC',
  languageTag = 'en-US',
  firstWeekday = 0,
  ...overrides
} = {}) {
  let idCount = 0;
  return {
    storage: new FakeStorage(storedText),
    recoveryFiles: new FakeRecoveryFiles(copyText),
    fileAccess: new FakeFileAccess(),
    clock: createFakeClock(time ? Date.parse(time) : TIMESTAMP, timeZone),
    idGenerator: { generateId: () => `generated-${(idCount += 1)}` },
    localeSettings: { getLanguageTag: () => languageTag, getFirstWeekday: () => firstWeekday },
    adBanner: { load: () => Promise.reject(new Error('Offline')) },
    ...overrides,
  };
}
