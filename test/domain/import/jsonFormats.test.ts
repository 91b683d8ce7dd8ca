import { shiftDate } from '@/domain/dateKey';

import { importText, readError } from './importHelpers';

const FIRST_DATE = '2026-01-01';

function importJson(value) {
  return importText(JSON.stringify(value));
}

function listMoods({ days }) {
  return days.map(([, mood]) => mood);
}

describe('Pixels', () => {
  const validItem = { date: FIRST_DATE, type: 'Mood', scores: [3] };

  test('reads a note field and plain tag names', () => {
    const { days } = importJson([{ date: FIRST_DATE, mood: 4, note: 'Hello', tags: ['run'] }]);

    expect(days).toEqual([[FIRST_DATE, 4, ['run'], 'Hello']]);
  });

  test('names the fields that it does not read', () => {
    const { preview } = importJson([{ ...validItem, emotions: [], comment: 'Hello' }]);

    expect(preview.unusedColumnNames).toEqual(['comment']);
  });

  test.each([{ tags: 'run' }, { tags: [{ name: 'run' }] }, { notes: ['Hello'] }])(
    'refuses a list with %j',
    (fields) => {
      const text = JSON.stringify([{ ...validItem, ...fields }]);

      expect(readError(text)).toEqual({ code: 'unknownFormat' });
    },
  );

  test('counts a day with several scores as merged', () => {
    expect(importJson([{ ...validItem, scores: [1, 2] }]).preview.mergedDayCount).toBe(1);
  });

  test.each([
    [{ ...validItem, type: 'Productivity' }, 'notMoodEntry'],
    [{ ...validItem, scores: [] }, 'missingMood'],
    [{ ...validItem, scores: [3, 6] }, 'invalidMoodNumber'],
    [{ date: '2026-2-30', scores: [3, 4] }, 'invalidDate'],
    [{ date: '2062-1-1', scores: [3, 4] }, 'futureDate'],
    [null, 'missingMood'],
  ])('lists %j once as %s', (item, reason) => {
    expect(importJson([validItem, item]).preview.skippedRows).toEqual([{ rowNumber: 2, reason }]);
  });
});

describe('Pixy', () => {
  test('maps seven ratings to five faces', () => {
    const ratings = 'extremely_bad very_bad bad neutral good very_good extremely_good'.split(' ');
    const items = ratings.map((rating, index) => ({ date: shiftDate(FIRST_DATE, index), rating }));

    expect(listMoods(importJson({ items }))).toEqual([1, 1, 2, 3, 4, 5, 5]);
  });

  test('reads an old export with items keyed by date and tags in the settings', () => {
    const { days } = importJson({
      items: { [FIRST_DATE]: { rating: 'good', tags: [{ id: 't1' }] } },
      settings: { tags: [{ id: 't1', title: 'Park' }] },
    });

    expect(days).toEqual([[FIRST_DATE, 4, ['Park'], '']]);
  });

  test('orders the notes of a day by dateTime', () => {
    const items = [
      { date: FIRST_DATE, dateTime: '2026-01-01T19:00:00Z', rating: 'good', message: 'Evening' },
      { date: FIRST_DATE, dateTime: '2026-01-01T07:00:00Z', rating: 'good', message: 'Morning' },
    ];

    expect(importJson({ items }).journal.entries[0].note).toBe('Morning · Evening');
  });

  test('lists an unknown rating', () => {
    const items = ['good', 'superb'].map((rating) => ({ date: FIRST_DATE, rating }));

    expect(importJson({ items }).preview.skippedRows).toEqual([
      { rowNumber: 2, reason: 'invalidMood' },
    ]);
  });
});

describe('Moodinator', () => {
  const validItem = { timestamp: Date.parse(FIRST_DATE), utcOffsetMinutes: 0, mood: 5 };

  function buildRatingItems(moodScale) {
    return Array.from({ length: 11 }, (_, mood) => ({
      ...validItem,
      timestamp: Date.parse(shiftDate(FIRST_DATE, mood)),
      mood,
      moodScale,
    }));
  }

  test('treats a lower rating as better by default', () => {
    expect(listMoods(importJson(buildRatingItems()))).toEqual([5, 5, 4, 4, 3, 3, 2, 2, 1, 1, 1]);
  });

  test('reverses the rating when lowerIsBetter is false', () => {
    const items = buildRatingItems({ lowerIsBetter: false });

    expect(listMoods(importJson(items))).toEqual([1, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
  });

  test("uses the device's time zone when the offset is null", () => {
    const items = [new Date(2026, 0, 1, 0, 5), new Date(2026, 6, 1, 23, 55)].map((localTime) => ({
      ...validItem,
      timestamp: localTime.getTime(),
      utcOffsetMinutes: null,
    }));

    expect(importJson(items).days.map(([date]) => date)).toEqual(['2026-01-01', '2026-07-01']);
  });

  test('reads numbers in quotes', () => {
    const item = { timestamp: String(validItem.timestamp), utcOffsetMinutes: '300', mood: '0' };

    expect(importJson([item]).days).toEqual([['2025-12-31', 5, [], '']]);
  });

  test.each([
    [{ mood: 11 }, 'invalidMood'],
    [{ mood: 2.5 }, 'invalidMood'],
    [{ mood: null }, 'missingMood'],
    [{ timestamp: 1e20 }, 'invalidDate'],
    [{ timestamp: 'yesterday' }, 'invalidDate'],
  ])('lists an item with %j as %s', (overrides, reason) => {
    const { preview } = importJson([validItem, { ...validItem, ...overrides }]);

    expect(preview.skippedRows).toEqual([{ rowNumber: 2, reason }]);
  });
});
