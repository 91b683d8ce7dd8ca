import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { encodeJournal } from '@/storage/journalCodec';

import {
  advanceTime,
  getButton,
  getHeading,
  getRadio,
  openSettings,
  openTab,
  pressButtons,
  pressRadio,
  renderApp,
} from '../support/app';
import { buildEntry, buildJournal, buildTag, TODAY } from '../support/builders';
import { buildJournalOfSize } from '../support/journalOfSize';

const journal = buildJournal({
  customTags: [buildTag('Reading')],
  entries: [buildEntry({ mood: 2, note: 'Mine', tagIds: ['tag-reading'] })],
});
const OVERLAPPING_CSV = `date,mood,note\n2027-01-01,4,New\n${TODAY},5,Theirs`;

const readFixture = (name) => readFileSync(`test/fixtures/import/${name}`);

async function openImport(content, startingJournal = buildJournal()) {
  const services = await renderApp({ journal: startingJournal });
  services.fileAccess.nextFile = content;
  await openSettings('Import');
  return services;
}

async function importFile(content, startingJournal) {
  const services = await openImport(content, startingJournal);
  await pressButtons('Choose a file');
  return services;
}

describe('Save a copy', () => {
  async function openSaveCopy() {
    const services = await renderApp({ journal });
    await openSettings('Save a copy');
    return services;
  }

  test('a backup is the stored document, named with the date', async () => {
    const { fileAccess, storage } = await openSaveCopy();
    await pressButtons('Backup file');
    expect(fileAccess.savedFiles).toMatchObject([
      { name: 'dayhue-backup-2027-01-24.json', text: storage.text },
    ]);
  });

  test('a spreadsheet has a row per entry', async () => {
    const { fileAccess } = await openSaveCopy();
    await pressButtons('Spreadsheet');
    expect(fileAccess.savedFiles[0].text).toContain(
      'date,mood,note,tags\r\n2027-01-24,2,Mine,Reading',
    );
  });

  test('cancelling the picker shows neither a toast nor an error', async () => {
    const { fileAccess } = await openSaveCopy();
    fileAccess.isCancellingSaves = true;

    await pressButtons('Backup file');

    expect(screen.queryByText('Copy saved')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failed write says that the journal is safe', async () => {
    const { fileAccess } = await openSaveCopy();
    fileAccess.isRejecting = true;
    await pressButtons('Backup file');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your journal is safe/);
  });
});

describe('questions', () => {
  test('Continue needs a face for each unknown mood name', async () => {
    await importFile(readFixture('daylio-current.csv'));
    expect(getHeading('“frazzled”')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  test('the chosen date order decides the dates', async () => {
    const { storage } = await importFile(readFixture('spreadsheet-ambiguous-dates.csv'));

    await pressRadio('April 3, 2026');
    await pressButtons('Continue', 'Import 2 days');

    expect(storage.journal.entries.map((entry) => entry.date)).toEqual([
      '2026-04-03',
      '2026-04-05',
    ]);
  });
});

describe('the preview', () => {
  test.each([
    'Daylio',
    'Feb 27, 2026 to Mar 6, 2026',
    '4 new days',
    'friends, tv / films',
    '1 day merged',
    '1 note shortened',
    /^Row 6: The date/,
  ])('of the Daylio sample shows %s', async (text) => {
    await importFile(readFixture('daylio-current.csv'));
    await pressRadio('Bad');
    await pressButtons('Continue');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('follows a progress view', async () => {
    await openImport(OVERLAPPING_CSV);
    jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementationOnce(() => 0);

    fireEvent.press(getButton('Choose a file'));
    await advanceTime(50);

    expect(screen.getByText('Working on your file')).toBeOnTheScreen();
  });

  test('writes nothing when cancelled', async () => {
    const { storage } = await importFile(OVERLAPPING_CSV, journal);
    await pressButtons('Cancel');
    expect(storage.writeCount).toBe(0);
  });

  test('has nothing to import from a backup of the same journal', async () => {
    await importFile(encodeJournal(journal), journal);
    expect(getButton('Nothing new to import')).toBeDisabled();
  });
});

describe('confirming', () => {
  const listNotes = (storage) => storage.journal.entries.map((entry) => entry.note);

  test('keeps existing days by default, in one write', async () => {
    const { storage } = await importFile(OVERLAPPING_CSV, journal);
    await pressButtons('Import 1 day');
    expect([listNotes(storage), storage.writeCount]).toEqual([['New', 'Mine'], 1]);
  });

  test('replaces existing days when chosen', async () => {
    const { storage } = await importFile(OVERLAPPING_CSV, journal);
    await pressRadio('Replace');
    await pressButtons('Import 2 days');
    expect(listNotes(storage)).toEqual(['New', 'Theirs']);
  });

  test('restores a backup exactly', async () => {
    const { storage } = await importFile(encodeJournal(journal));
    await pressButtons('Import 1 day');
    expect(storage.journal).toEqual(journal);
  });

  test("fills Today's untouched form", async () => {
    await importFile(OVERLAPPING_CSV);
    await pressButtons('Import 2 days', 'See calendar');
    await openTab('Today');
    expect(getRadio('Great')).toBeChecked();
  });

  test('a failed write keeps the preview', async () => {
    const { storage } = await importFile(OVERLAPPING_CSV);
    storage.isRejectingWrites = true;

    await pressButtons('Import 2 days');

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(getButton('Import 2 days')).toBeEnabled();
  });

  test('a result over the storage limit is refused with the cause', async () => {
    const { storage } = await importFile(OVERLAPPING_CSV, buildJournalOfSize(1_899_990));

    await pressButtons('Import 2 days');

    expect(screen.getByRole('alert')).toHaveTextContent(/larger than Dayhue can store/);
    expect(storage.writeCount).toBe(0);
  });
});

test.each([
  ['an empty file', '', /This file is empty/],
  ['a file over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1), /over 20 MB/],
  ['a backup from a newer version', '{"schemaVersion":2}', /newer version/],
])('%s gets a message that names the cause', async (_, content, expectedMessage) => {
  await importFile(content);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a file that cannot be read gets a message', async () => {
  const { fileAccess } = await openImport(OVERLAPPING_CSV);
  fileAccess.isRejecting = true;
  await pressButtons('Choose a file');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open that file/);
});
