import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type DateKey = string;

/** 0 is Sunday, as in date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const DAYS_PER_WEEK = 7;

const MONTH_AND_DAY = [
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])',
  '(?:0[13-9]|1[0-2])-(?:29|30)',
  '(?:0[13578]|1[02])-31',
].join('|');
const COMMON_YEAR_DATE_PATTERN = new RegExp(`^[1-9]\\d{3}-(?:${MONTH_AND_DAY})$`);
const LEAP_DAY_PATTERN = /^[1-9]\d{3}-02-29$/;

/** Uses a pattern, not a `Date`, because every entry passes through here at launch. */
export function isDateKey(value: unknown): value is DateKey {
  return (
    typeof value === 'string' &&
    (COMMON_YEAR_DATE_PATTERN.test(value) ||
      (LEAP_DAY_PATTERN.test(value) && toUtcDate(value).getDate() === 29))
  );
}

/** Returns midnight UTC as a date that date-fns reads in UTC, whatever the device's time zone. */
export function toUtcDate(date: DateKey): Date {
  return new UTCDateMini(date);
}

/** The inverse of `toUtcDate`. */
export function toDateKey(utcDate: Date): DateKey {
  return lightFormat(utcDate, 'yyyy-MM-dd');
}

/** Returns the number of days since 1970-01-01. Cheap enough for loops over all entries. */
export function toDayNumber(date: DateKey): number {
  return Date.parse(date) / millisecondsInDay;
}

export function getWeekday(date: DateKey): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(toUtcDate(date), dayCount));
}

/**
 * Returns the calendar date at `timestamp` in `timeZone`, by default the device's. The formatter is
 * created per call because Hermes keeps the previous time zone in `Date` after the device changes it.
 */
export function getLocalDateKey(timestamp: number, timeZone?: string): DateKey {
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  return formatter.format(timestamp).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}
