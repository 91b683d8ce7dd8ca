import { screen } from '@testing-library/react-native';

import { encodeJournal } from '@/storage/journalCodec';

import {
  advanceTime,
  enterText,
  getButton,
  getField,
  getHeading,
  launchApp,
  openTab,
  pressButtons,
  queryButton,
  renderApp,
  restartApp,
  saveMood,
} from '../support/app';
import { buildConsecutiveEntries, buildJournal } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';
import { buildJournalOfSize } from '../support/journalOfSize';

const journal = buildJournal({ entries: buildConsecutiveEntries([{}, { note: 'Long walk' }]) });
const VALID = encodeJournal(journal);
const INVALID = VALID.slice(0, -20);
const NEWER = '{"schemaVersion":2,"days":{}}';
const RECOVERY_TITLE = 'Your journal didn’t open';

/** A text of 'rejects' makes that read fail. */
async function launchWith(stored, copy) {
  const services = createFakeServices({
    storedText: stored === 'rejects' ? VALID : stored,
    copyText: copy,
  });
  if (stored === 'rejects') services.storage.readMode = 'rejecting';
  services.recoveryFiles.isRejectingReads = copy === 'rejects';
  await launchApp(services);
  await advanceTime(1000);
  return services;
}

function countWrites({ storage, recoveryFiles }) {
  return storage.writeCount + recoveryFiles.writeCount;
}

async function startOver() {
  await pressButtons('Start over');
  enterText('Type DELETE to confirm', 'DELETE');
  await pressButtons('Erase and start over');
}

describe('load outcomes', () => {
  test.each([
    ['absent', null],
    ['invalid', INVALID],
    ['unreadable', 'rejects'],
    ['out of date', encodeJournal(buildJournal())],
  ])('a valid value opens, and repairs a copy that is %s', async (_, copy) => {
    const { recoveryFiles } = await launchWith(VALID, copy);

    expect(getField('Note')).toHaveDisplayValue('Long walk');
    expect(recoveryFiles.copyText).toBe(VALID);
  });

  test('no value and no copy is a fresh install with presets and no entries', async () => {
    const { storage } = await launchWith(null, null);

    expect(storage.journal.entries).toEqual([]);
    expect(storage.journal.tags.map((tag) => tag.name)).toEqual([
      'Sleep',
      'Exercise',
      'Work',
      'Social',
      'Food',
    ]);
  });

  test('a wiped database is restored from the copy, with a notice', async () => {
    const services = await launchWith(VALID, null);
    services.storage.wipeDatabase();

    await restartApp(services);

    expect(screen.getByText('Your journal was restored from a copy.')).toBeOnTheScreen();
    expect(services.storage.journal).toEqual(journal);
  });

  test.each([
    ['rejects', 'rejects'],
    ['is invalid', INVALID],
  ])(
    'a value that %s, with a valid copy, offers the copy and writes nothing',
    async (_, stored) => {
      const services = await launchWith(stored, VALID);

      expect(getButton('Restore the copy')).toHaveProp(
        'accessibilityHint',
        '2 entries, the last on January 24, 2027',
      );
      expect(countWrites(services)).toBe(0);
    },
  );

  test.each([
    ['null', 'unreadable', null, 'rejects'],
    ['null', 'invalid', null, INVALID],
    ['rejected', 'absent', 'rejects', null],
    ['rejected', 'unreadable', 'rejects', 'rejects'],
    ['invalid', 'absent', INVALID, null],
    ['invalid', 'unreadable', INVALID, 'rejects'],
  ])(
    'a %s value with an %s copy offers starting over and writes nothing',
    async (_, __, stored, copy) => {
      const services = await launchWith(stored, copy);

      expect(getButton('Start over')).toBeOnTheScreen();
      expect(queryButton('Restore the copy')).toBeNull();
      expect(countWrites(services)).toBe(0);
    },
  );

  test.each([
    ['value', NEWER, VALID],
    ['copy', null, NEWER],
  ])('a newer %s asks for an update and writes nothing', async (_, stored, copy) => {
    const services = await launchWith(stored, copy);

    expect(getHeading('Update Dayhue to open this journal')).toBeOnTheScreen();
    expect(countWrites(services)).toBe(0);
  });

  test('null after a rejected read is not a fresh install', async () => {
    const services = createFakeServices({ journal });
    services.storage.rejectThenReturnNull();
    await launchApp(services);

    await pressButtons('Try again');

    expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(services.storage.text).toBe(VALID);
  });
});

describe('the recovery screen', () => {
  test('"Try again" opens the journal once reads work', async () => {
    const { storage } = await launchWith('rejects', null);
    storage.readMode = 'normal';

    await pressButtons('Try again');

    expect(getField('Note')).toHaveDisplayValue('Long walk');
  });

  test('restoring the copy sets the invalid value aside', async () => {
    const { storage, recoveryFiles } = await launchWith(INVALID, VALID);

    await pressButtons('Restore the copy');

    expect(storage.journal).toEqual(journal);
    expect(recoveryFiles.setAsideTexts).toEqual([INVALID]);
  });

  test('starting over needs the typed confirmation', async () => {
    await launchWith(INVALID, null);
    await pressButtons('Start over');
    expect(getButton('Erase and start over')).toBeDisabled();
  });

  test('starting over sets the invalid value aside and opens an empty journal', async () => {
    const { recoveryFiles } = await launchWith(INVALID, null);

    await startOver();

    expect(getButton('Save')).toBeDisabled();
    expect(recoveryFiles.setAsideTexts).toEqual([INVALID]);
  });

  test('the invalid value stays when it cannot be set aside', async () => {
    const { storage, recoveryFiles } = await launchWith(INVALID, null);
    recoveryFiles.isRejectingWrites = true;

    await startOver();

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(storage.text).toBe(INVALID);
  });

  test('restores a backup file after a confirmation', async () => {
    const { storage, fileAccess } = await launchWith(INVALID, null);
    fileAccess.nextFile = VALID;

    await pressButtons('Restore from a backup', 'Restore');

    expect(storage.journal).toEqual(journal);
  });

  test('names the cause when the file is not a backup', async () => {
    const { fileAccess } = await launchWith(INVALID, null);
    fileAccess.nextFile = 'date,mood\n2026-01-01,3';

    await pressButtons('Restore from a backup');

    expect(screen.getByText(/This isn’t a Dayhue backup/)).toBeOnTheScreen();
  });
});

describe('a full journal', () => {
  const fullJournal = buildJournalOfSize(1_899_990);

  test('refuses a save with the cause, and stays untouched', async () => {
    const { storage } = await renderApp({ journal: fullJournal });

    await saveMood('Good');

    expect(screen.getByText(/Your journal is full/)).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  test('still deletes an entry', async () => {
    const { storage } = await renderApp({ journal: fullJournal });

    await openTab('Calendar');
    await pressButtons(/^Yesterday, Okay/, 'Delete entry', 'Delete');

    expect(storage.journal.entries).toHaveLength(fullJournal.entries.length - 1);
  });
});
