import { getEntriesBetween, saveEntry } from '@/domain/entries';

import {
  buildConsecutiveEntries,
  buildEntry,
  buildJournal,
  getDateBeforeToday,
  TIMESTAMP,
} from '../support/builders';

function saveIntoEmptyJournal(overrides) {
  return saveEntry(buildJournal(), buildEntry(overrides), TIMESTAMP).entries[0];
}

test('inserts an entry in date order', () => {
  const journal = buildJournal({
    entries: [buildEntry({ date: '2027-01-01' }), buildEntry({ date: '2027-01-03' })],
  });

  const { entries } = saveEntry(journal, buildEntry({ date: '2027-01-02' }), TIMESTAMP);

  expect(entries.map((entry) => entry.date)).toEqual(['2027-01-01', '2027-01-02', '2027-01-03']);
});

test('trims the note and puts it on one line', () => {
  expect(saveIntoEmptyJournal({ note: ' one\n\ntwo ' }).note).toBe('one two');
});

test('drops unknown and repeated tag IDs', () => {
  expect(
    saveIntoEmptyJournal({ tagIds: ['preset-work', 'deleted', 'preset-work'] }).tagIds,
  ).toEqual(['preset-work']);
});

test.each([
  [{ mood: 0 }, 'mood'],
  [{ mood: 6 }, 'mood'],
  [{ mood: 2.5 }, 'mood'],
  [{ date: '2027-02-30' }, 'date'],
  [{ note: 'a'.repeat(81) }, 'note'],
])('refuses %j', (overrides, parameterName) => {
  expect(() => saveIntoEmptyJournal(overrides)).toThrow(`${parameterName} must be`);
});

test('a date range includes both of its ends', () => {
  const entries = buildConsecutiveEntries([{}, {}, {}, {}]);
  expect(getEntriesBetween(entries, getDateBeforeToday(2), getDateBeforeToday(1))).toEqual(
    entries.slice(1, 3),
  );
});
