import { importText, readFixture, readSource } from './importHelpers';

const DAYLIO_ANSWERS = { moods: { frazzled: 2 } };

describe('daylio-current.csv', () => {
  const text = readFixture('daylio-current.csv');

  test('asks for the face of the one custom mood', () => {
    expect(readSource(text).questions).toEqual({
      unknownMoods: [{ name: 'frazzled', rowCount: 1 }],
      dateOrder: null,
    });
  });

  test('imports four days', () => {
    expect(importText(text, DAYLIO_ANSWERS).days).toEqual([
      ['2026-02-27', 1, ['Sleep'], '=2+2, they said "relax"'],
      [
        '2026-03-04',
        4,
        [],
        'Took the slow train up the coast and read the whole way there, then walked back',
      ],
      ['2026-03-05', 2, ['Work', 'tv / films'], ''],
      ['2026-03-06', 4, ['Work', 'friends'], 'Could not sleep · Launch · Went well cake after'],
    ]);
  });

  test('previews what is added, merged, shortened and skipped', () => {
    expect(importText(text, DAYLIO_ANSWERS).preview).toEqual({
      format: 'daylio',
      dateRange: { firstDate: '2026-02-27', lastDate: '2026-03-06' },
      addedDayCount: 4,
      existingDayCount: 0,
      replacedDayCount: 0,
      writtenDayCount: 4,
      newTagNames: ['tv / films', 'friends'],
      omittedTagNames: [],
      mergedDayCount: 1,
      shortenedNoteCount: 1,
      shortenedTagCount: 0,
      skippedRows: [{ rowNumber: 6, reason: 'invalidDate' }],
      unusedColumnNames: [],
    });
  });
});

test('daylio-2018.csv combines the year with an English month name', () => {
  expect(importText(readFixture('daylio-2018.csv')).days).toEqual([
    ['2018-06-21', 2, [], 'Rain all day'],
    ['2018-06-22', 4, ['reading', 'sport'], ''],
  ]);
});

describe('daylio-italian.csv', () => {
  const text = readFixture('daylio-italian.csv');

  test('asks for two faces', () => {
    expect(readSource(text).questions.unknownMoods).toEqual([
      { name: 'alla grande', rowCount: 1 },
      { name: 'così così', rowCount: 1 },
    ]);
  });

  test('makes one tag of two spellings', () => {
    expect(importText(text, { moods: { 'alla grande': 5, 'così così': 3 } }).days).toEqual([
      ['2025-09-20', 3, ['Caffè'], ''],
      ['2025-09-21', 5, ['Caffè', 'famiglia'], ''],
    ]);
  });
});

test('spreadsheet.csv imports two days and skips mood 7', () => {
  const { days, preview } = importText(readFixture('spreadsheet.csv'));

  expect(days).toEqual([
    ['2026-01-02', 3, [], ''],
    ['2026-01-13', 4, ['Exercise', 'Garden'], 'Dug the beds'],
  ]);
  expect(preview.skippedRows).toEqual([{ rowNumber: 7, reason: 'invalidMoodNumber' }]);
});

describe('spreadsheet-ambiguous-dates.csv', () => {
  const text = readFixture('spreadsheet-ambiguous-dates.csv');

  test('asks whether 03/04/2026 is March 4 or April 3', () => {
    expect(readSource(text).questions.dateOrder).toEqual({
      example: '03/04/2026',
      dayFirst: '2026-04-03',
      monthFirst: '2026-03-04',
    });
  });

  test.each([
    ['dayFirst', ['2026-04-03', '2026-04-05']],
    ['monthFirst', ['2026-03-04', '2026-05-04']],
  ])('reads the whole column as %s', (dateOrder, expectedDates) => {
    expect(importText(text, { dateOrder }).days.map(([date]) => date)).toEqual(expectedDates);
  });
});

test('pixels.json imports current and old items', () => {
  expect(importText(readFixture('pixels.json')).days).toEqual([
    ['2024-01-02', 3, [], ''],
    ['2025-09-05', 2, [], ''],
    ['2025-09-07', 5, ['calm'], 'Market then a nap'],
  ]);
});

test('pixy.json imports three days and ignores a deleted tag', () => {
  expect(importText(readFixture('pixy.json')).days).toEqual([
    ['2026-05-01', 5, ['Park 🌳'], 'Picnic'],
    ['2026-05-02', 1, [], ''],
    ['2026-05-03', 3, [], ''],
  ]);
});

test('moodinator.json imports by local date and skips timestamp 0', () => {
  const { days, preview } = importText(readFixture('moodinator.json'));

  expect(days).toEqual([
    ['2026-07-02', 5, ['Lake'], 'Late swim'],
    ['2026-07-03', 1, [], ''],
  ]);
  expect(preview.skippedRows).toEqual([{ rowNumber: 3, reason: 'missingDate' }]);
});

test.each([
  ['daylio-2018.csv', 'daylio'],
  ['spreadsheet.csv', 'spreadsheet'],
  ['pixels.json', 'pixels'],
  ['pixy.json', 'pixy'],
  ['moodinator.json', 'moodinator'],
])('recognizes %s as %s by content', (fileName, format) => {
  expect(readSource(readFixture(fileName)).format).toBe(format);
});
