import { createDateFormatter } from '@/domain/dateFormat';
import { isDateKey, shiftDate, toDayNumber } from '@/domain/dateKey';
import { buildMonthGrid, getLastDate, shiftMonth } from '@/domain/month';

test.each([
  [2023, 365],
  [2024, 366],
  [1900, 365],
  [2000, 366],
])('isDateKey accepts exactly the days of %i', (year, expectedCount) => {
  const candidates = Array.from({ length: 10_000 }, (_, index) =>
    String(index)
      .padStart(4, '0')
      .replace(/(..)(..)/, `${year}-$1-$2`),
  );
  expect(candidates.filter(isDateKey)).toHaveLength(expectedCount);
});

test.each(['2027-1-5', '2027-01-05T00:00', '', 20270105, null])('isDateKey rejects %p', (value) => {
  expect(isDateKey(value)).toBe(false);
});

test('shiftDate crosses a leap day', () => {
  expect(shiftDate('2024-03-01', -1)).toBe('2024-02-29');
});

test('day numbers count from 1970-01-01', () => {
  expect(['1969-12-31', '1970-01-01', '1971-01-01'].map(toDayNumber)).toEqual([-1, 0, 365]);
});

test('shiftMonth crosses a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('the last date of a leap February is the 29th', () => {
  expect(getLastDate('2024-02')).toBe('2024-02-29');
});

test('with Monday first, February 1, 2026 is in the last column', () => {
  expect(buildMonthGrid('2026-02', 1)[0]).toEqual([...Array(6).fill(null), '2026-02-01']);
});

test.each([
  ['2026-02', 4],
  ['2027-01', 6],
])('with Sunday first, %s has %i rows', (month, expectedRowCount) => {
  expect(buildMonthGrid(month, 0)).toHaveLength(expectedRowCount);
});

test('a locale with another calendar still shows the Gregorian year', () => {
  expect(createDateFormatter('th-TH').formatDate('2027-01-24', 'monthYear')).toContain('2027');
});

test('falls back to English where the engine keeps the Persian calendar', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (languageTag, options) =>
        new DateTimeFormat(languageTag, { ...options, calendar: undefined }),
    );

  const label = createDateFormatter('fa-IR').formatDate('2027-01-24', 'monthYear');
  constructorSpy.mockRestore();

  expect(label).toBe('January 2027');
});
