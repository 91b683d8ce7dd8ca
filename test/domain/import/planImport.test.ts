import { shiftDate } from '@/domain/dateKey';

import {
  buildEntry,
  buildJournal,
  buildNumberedTags,
  buildTag,
  TIMESTAMP,
  TODAY,
} from '../../support/builders';
import { buildSpreadsheet, importText, readFixture } from './importHelpers';

const DATE = '2026-01-01';
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function importRows(rows, options) {
  return importText(buildSpreadsheet(...rows), options);
}

describe('several records on a day', () => {
  test.each([
    [[3, 4], 4],
    [[1, 2, 1], 1],
    [[5, 4, 5], 5],
  ])('%j merge to mood %i', (moods, expectedMood) => {
    const { journal } = importRows(moods.map((mood) => `${DATE},${mood}`));

    expect(journal.entries).toMatchObject([{ mood: expectedMood }]);
  });

  test('keep every tag once, and join the notes that are not blank', () => {
    const { days } = importRows([`${DATE},3,One,a|b`, `${DATE},3, ,B`, `${DATE},3,Two,c`]);

    expect(days).toEqual([[DATE, 3, ['a', 'b', 'c'], 'One · Two']]);
  });
});

describe('notes', () => {
  test.each([
    ['79 letters and an emoji', `${'a'.repeat(79)}${FAMILY_EMOJI}`],
    ['80 emoji', FAMILY_EMOJI.repeat(80)],
    ['an emoji with a skin tone at the cut', `${'🌳'.repeat(14)}${'a'.repeat(65)}👍🏽`],
  ])('are cut after %s', (_description, expectedNote) => {
    const { journal, preview } = importRows([`${DATE},3,${expectedNote}${'z'.repeat(40)}`]);

    expect(journal.entries[0].note).toBe(expectedNote);
    expect(preview.shortenedNoteCount).toBe(1);
  });

  test('of exactly 80 characters do not count as shortened', () => {
    expect(importRows([`${DATE},3,${'🌳'.repeat(80)}`]).preview.shortenedNoteCount).toBe(0);
  });
});

describe('tags', () => {
  test('match existing tags whatever the case or Unicode form', () => {
    const journal = buildJournal({ customTags: [buildTag('Café')] });

    const { days, preview } = importRows([`${DATE},3,, SLEEP |cafe\u0301`], { journal });

    expect(days[0][2]).toEqual(['Sleep', 'Café']);
    expect(preview.newTagNames).toEqual([]);
  });

  test('are created with a generated ID and the time of the import', () => {
    const { journal } = importRows([`${DATE},3,,Garden`], { generateId: () => 'new-id' });

    expect(journal.tags.at(-1)).toEqual(buildTag('Garden', { id: 'new-id' }));
  });

  test('are cut to 24 characters, and become one tag when the cut names are equal', () => {
    const name = 'a'.repeat(24);

    const { days, preview } = importRows([`${DATE},3,,${name}1|${name}2`]);

    expect(days[0][2]).toEqual([name]);
    expect(preview.shortenedTagCount).toBe(1);
  });

  test('past the limit are left out, the least used first', () => {
    const journal = buildJournal({ customTags: buildNumberedTags(29) });
    const rows = ['2026-01-01,3,,rare|Work', '2026-01-02,3,,common', '2026-01-03,3,,common'];

    const { days, preview } = importRows(rows, { journal });

    expect(preview).toMatchObject({ newTagNames: ['common'], omittedTagNames: ['rare'] });
    expect(days[0][2]).toEqual(['Work']);
  });
});

describe('a day already in the journal', () => {
  const existingEntry = buildEntry({ date: DATE, mood: 1, createdAt: 1, updatedAt: 2 });
  const journal = buildJournal({ entries: [existingEntry] });
  const rows = [`${DATE},5,${'a'.repeat(81)},Garden`, '2025-12-31,4'];

  test('is kept by default', () => {
    const plan = importRows(rows, { journal });

    expect(plan.journal.entries).toEqual([
      buildEntry({ date: '2025-12-31', mood: 4 }),
      existingEntry,
    ]);
    expect(plan.preview).toMatchObject({ existingDayCount: 1, writtenDayCount: 1 });
  });

  test('adds no tag and no shortened note when it is kept', () => {
    expect(importRows(rows, { journal }).preview).toMatchObject({
      newTagNames: [],
      shortenedNoteCount: 0,
    });
  });

  test('is replaced on request and keeps its creation time', () => {
    const plan = importRows(rows, { journal, replaceExistingDays: true });

    expect(plan.journal.entries[1]).toMatchObject({ mood: 5, createdAt: 1, updatedAt: TIMESTAMP });
    expect(plan.preview).toMatchObject({
      addedDayCount: 1,
      existingDayCount: 1,
      replacedDayCount: 1,
      writtenDayCount: 2,
    });
  });
});

test.each([false, true])(
  'a second import changes nothing when replaceExistingDays is %s',
  (replaceExistingDays) => {
    const text = readFixture('daylio-current.csv');
    const options = { moods: { frazzled: 2 }, replaceExistingDays };
    const { journal } = importText(text, options);

    const secondPlan = importText(text, { ...options, journal, timestamp: TIMESTAMP + 1 });

    expect(secondPlan.journal).toEqual(journal);
    expect(secondPlan.preview).toMatchObject({ existingDayCount: 4, writtenDayCount: 0 });
  },
);

test('a date more than one day ahead is skipped and listed in row order', () => {
  const rows = [`${shiftDate(TODAY, 2)},3`, `${shiftDate(TODAY, 1)},3`, `${DATE},9`];

  const { days, preview } = importRows(rows);

  expect(days.map(([date]) => date)).toEqual([shiftDate(TODAY, 1)]);
  expect(preview.skippedRows).toEqual([
    { rowNumber: 2, reason: 'futureDate' },
    { rowNumber: 4, reason: 'invalidMoodNumber' },
  ]);
});

test('planning does not modify the journal that it is given', () => {
  const journal = buildJournal({ entries: [buildEntry({ date: DATE })] });
  const snapshot = structuredClone(journal);

  importRows([`${DATE},5,,Garden`, '2026-01-02,4'], { journal, replaceExistingDays: true });

  expect(journal).toEqual(snapshot);
});
