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

const FALLBACK_LANGUAGE_TAG = 'en';

function createFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });
}

/** Hermes ignores the `calendar` option, and Persian or Islamic months would mislabel the grid. */
function hasGregorianMonths(languageTag: string): boolean {
  const format = createFormat(languageTag, { month: 'numeric' });
  return format.format(Date.parse('2023-01-01')) === format.format(Date.parse('2023-01-31'));
}

/** Creates each `Intl.DateTimeFormat` once, on first use: construction is slow in Hermes. */
export function createDateFormatter(deviceLanguageTag: string): DateFormatter {
  const languageTag = hasGregorianMonths(deviceLanguageTag)
    ? deviceLanguageTag
    : FALLBACK_LANGUAGE_TAG;
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: DateKey, style: DateStyle): string {
    formats[style] ??= createFormat(languageTag, DATE_STYLES[style]);
    return formats[style].format(Date.parse(date));
  }

  return {
    formatDate,
    formatWeekday: (weekday, style) => formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style),
  };
}
