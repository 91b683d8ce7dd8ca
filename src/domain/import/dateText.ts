import { isDateKey, type DateKey } from '../dateKey';
import type { SkipReason } from './importErrors';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The date that a text denotes in each order. At least one is not null. */
export type DateCandidates = Readonly<Record<DateOrder, DateKey | null>>;

/** An earlier year is a typing error. */
const EARLIEST_DATE = '1900-01-01';

const MONTH_NAMES =
  'january february march april may june july august september october november december';
const MONTH_BY_NAME = new Map<string, string>([
  ['sept', '9'],
  ...MONTH_NAMES.split(' ').flatMap((name, index): [string, string][] => [
    [name, String(index + 1)],
    [name.slice(0, 3), String(index + 1)],
  ]),
]);

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/i;
const TIME_SUFFIX = /(?:T|,?\s+)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})\.?$/;
const YEAR_LAST = /^(\d{1,2})[-/.]\s?(\d{1,2})[-/.]\s?(\d{4})\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-.\s]+([a-z]+)[-.,\s]+(\d{4})$/i;
const NAME_THEN_DAY = /^([a-z]+)[-.\s]+(\d{1,2})(?:st|nd|rd|th)?[-,\s]+(\d{4})$/i;
const TWO_DIGIT_YEAR = /^\d{1,2}[-/.\s](?:\d{1,2}|[a-z]+)[-/.\s]\d{2}$/i;
const FULL_YEAR = /\d{4}/;
const LETTER = /[a-z\u00c0-\uffff]/i;
const CLOCK_TIME = /(\d{1,2})[:.](\d{2})(?:[:.](\d{2}))?\s*(?:([ap])\.?\s?m)?/i;

function buildDateKey(year = '', month = '', day = ''): DateKey | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDateKey(date) && date >= EARLIEST_DATE ? date : null;
}

function toCandidates(
  dayFirst: DateKey | null,
  monthFirst = dayFirst,
): DateCandidates | SkipReason {
  return dayFirst === null && monthFirst === null ? 'invalidDate' : { dayFirst, monthFirst };
}

function parseNamedMonth(year?: string, monthName = '', day?: string): DateCandidates | SkipReason {
  const month = MONTH_BY_NAME.get(monthName.toLowerCase());
  return month === undefined ? 'unknownMonthName' : toCandidates(buildDateKey(year, month, day));
}

export function hasFullYear(dateText: string): boolean {
  return FULL_YEAR.test(dateText);
}

/** Reads the date as written, ignoring a leading weekday and a trailing time or offset. */
export function parseDateText(dateText: string): DateCandidates | SkipReason {
  const text = dateText.trim().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
  if (text === '') return 'missingDate';

  let match = YEAR_FIRST.exec(text);
  if (match) return toCandidates(buildDateKey(match[1], match[2], match[3]));

  match = YEAR_LAST.exec(text);
  if (match) {
    return toCandidates(
      buildDateKey(match[3], match[2], match[1]),
      buildDateKey(match[3], match[1], match[2]),
    );
  }

  match = DAY_THEN_NAME.exec(text);
  if (match) return parseNamedMonth(match[3], match[2], match[1]);

  match = NAME_THEN_DAY.exec(text);
  if (match) return parseNamedMonth(match[3], match[1], match[2]);

  // 26/01/13 is a valid date both year-first and day-first.
  if (TWO_DIGIT_YEAR.test(text)) return 'twoDigitYear';
  return hasFullYear(text) && LETTER.test(text) ? 'unknownMonthName' : 'invalidDate';
}

/** Returns the seconds since midnight for `20:39` or `9:05 PM`, and 0 when `text` has no time. */
export function parseClockTime(text: string): number {
  const match = CLOCK_TIME.exec(text);
  if (!match) return 0;

  const period = match[4]?.toLowerCase();
  const clockHour = Number(match[1]);
  const hour = period === undefined ? clockHour : (clockHour % 12) + (period === 'p' ? 12 : 0);
  return (hour * 60 + Number(match[2])) * 60 + Number(match[3] ?? 0);
}

/** Returns the seconds since midnight for the time that follows a date, or 0. */
export function parseTimeSuffix(dateText: string): number {
  return parseClockTime(TIME_SUFFIX.exec(dateText)?.[0] ?? '');
}
