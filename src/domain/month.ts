import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  DAYS_PER_WEEK,
  getWeekday,
  toDateKey,
  toUtcDate,
  type DateKey,
  type Weekday,
} from './dateKey';

/** A calendar month as `YYYY-MM`. String order is date order. */
export type MonthKey = string;

/** Weeks of seven cells. A cell outside the month is null. */
export type MonthGrid = (DateKey | null)[][];

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getFirstDate(month: MonthKey): DateKey {
  return `${month}-01`;
}

export function getLastDate(month: MonthKey): DateKey {
  return `${month}-${getDaysInMonth(toUtcDate(getFirstDate(month)))}`;
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(toDateKey(addMonths(toUtcDate(getFirstDate(month)), monthCount)));
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday + index) % DAYS_PER_WEEK) as Weekday,
  );
}

export function buildMonthGrid(month: MonthKey, firstWeekday: Weekday): MonthGrid {
  const firstDate = getFirstDate(month);
  const dayCount = getDaysInMonth(toUtcDate(firstDate));
  const leadingCellCount = (getWeekday(firstDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function listMonthsOfYear(year: number): MonthKey[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
}
