import type { DateKey } from './dateKey';
import type { Entry } from './journal';
import { getMonthKey, type MonthKey } from './month';

export interface CalendarBounds {
  firstMonth: MonthKey;
  lastMonth: MonthKey;
}

/** From the first entry's month through the current month. */
export function getCalendarBounds(entries: readonly Entry[], today: DateKey): CalendarBounds {
  const firstDate = entries[0]?.date ?? today;
  return {
    firstMonth: getMonthKey(firstDate < today ? firstDate : today),
    lastMonth: getMonthKey(today),
  };
}

export function clampMonth(month: MonthKey, { firstMonth, lastMonth }: CalendarBounds): MonthKey {
  if (month < firstMonth) return firstMonth;
  return month > lastMonth ? lastMonth : month;
}
