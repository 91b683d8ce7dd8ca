import { parseClockTime, parseDateText } from '@/domain/import/dateText';

import { buildSpreadsheet, importText, readSource } from './importHelpers';

function buildDateColumn(...dates) {
  return buildSpreadsheet(...dates.map((date) => `${date},3`));
}

function importDates(text, options) {
  return importText(text, options).days.map(([date]) => date);
}

test.each([
  '2026-01-05',
  '2026/1/5',
  '2026. 01. 05.',
  '2026-01-05T23:30:00-08:00',
  '2026-01-05 9:05 PM',
  '5 Jan 2026',
  '05-Jan-2026',
  '5th January 2026',
  'January 5, 2026',
  'Monday, January 5, 2026',
])('reads %s as January 5 in both orders', (text) => {
  expect(parseDateText(text)).toEqual({ dayFirst: '2026-01-05', monthFirst: '2026-01-05' });
});

test.each([
  [' ', 'missingDate'],
  ['2026-02-29', 'invalidDate'],
  ['13/13/2026', 'invalidDate'],
  ['1026-01-05', 'invalidDate'],
  ['46027', 'invalidDate'],
  ['January 5', 'invalidDate'],
  ['26/01/13', 'twoDigitYear'],
  ['13-Jan-26', 'twoDigitYear'],
  ['22 giugno 2018', 'unknownMonthName'],
  ['22 июня 2018', 'unknownMonthName'],
])('rejects "%s" as %s', (text, reason) => {
  expect(parseDateText(text)).toBe(reason);
});

test.each([
  ['12:10 AM', 0, 10],
  ['8:00', 8, 0],
  ['12:30 pm', 12, 30],
  ['20.39', 20, 39],
  ['9:05\u202fp.m.', 21, 5],
])('reads the time %s', (text, hour, minute) => {
  expect(parseClockTime(text)).toBe((hour * 60 + minute) * 60);
});

describe('date order', () => {
  test('a day over 12 makes the column day-first', () => {
    const text = buildDateColumn('03/04/2026', '13/04/2026');

    expect(importDates(text)).toEqual(['2026-04-03', '2026-04-13']);
  });

  test('a second number over 12 makes the column month-first', () => {
    const text = buildDateColumn('3/4/2026', '4/13/2026');

    expect(importDates(text)).toEqual(['2026-03-04', '2026-04-13']);
  });

  test('is not asked when both orders give the same dates', () => {
    expect(readSource(buildDateColumn('04/04/2026')).questions.dateOrder).toBeNull();
  });

  test('is asked for a mixed column, and rows in the other order are listed', () => {
    const text = buildDateColumn('03/04/2026', '13/04/2026', '04/14/2026');

    expect(readSource(text).questions.dateOrder.example).toBe('03/04/2026');
    expect(importText(text, { dateOrder: 'dayFirst' }).preview.skippedRows).toEqual([
      { rowNumber: 4, reason: 'otherDateOrder' },
    ]);
  });

  test('is not needed when each date of a mixed column has one reading', () => {
    const text = buildDateColumn('13/04/2026', '04/14/2026');

    expect(importDates(text)).toEqual(['2026-04-13', '2026-04-14']);
  });

  test('is never assumed', () => {
    expect(() => importText(buildDateColumn('03/04/2026'))).toThrow('answers must cover');
  });
});
