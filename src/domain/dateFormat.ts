import { shiftDate, type DateKey, type Weekday } from './dateKey';

const DATE_STYLES = {
  /** Sunday, January 24, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Sunday, January 24 */
  fullWithoutYear: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 24, 2027 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Jan 24, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Sun, Jan 24 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 24 */
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  monthShort: { month: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = 'weekdayLong' | 'weekdayShort' | 'weekdayNarrow';

const REFERENCE_SUNDAY = '2023-01-01';

export interface DateFormatter {
  formatDate: (date: DateKey, style: DateStyle) => string;
  formatWeekday: (weekday: Weekday, style: WeekdayStyle) => string;
}

/** Creates each `Intl.DateTimeFormat` once, on first use: construction is slow in Hermes. */
export function createDateFormatter(languageTag: string): DateFormatter {
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: DateKey, style: DateStyle): string {
    // Date keys are Gregorian, so a locale's own calendar would mislabel the month grid.
    formats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formats[style].format(Date.parse(date));
  }

  return {
    formatDate,
    formatWeekday: (weekday, style) => formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style),
  };
}
