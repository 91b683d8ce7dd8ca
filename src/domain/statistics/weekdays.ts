import { getWeekday, type Weekday } from '../dateKey';
import type { Entry } from '../journal';
import { listWeekdays } from '../month';
import { summarizeMoods } from './moodSummary';

export const MIN_ENTRIES_PER_WEEKDAY = 3;

export interface WeekdayStat {
  weekday: Weekday;
  /** Null with fewer than `MIN_ENTRIES_PER_WEEKDAY` entries. */
  avg: number | null;
}

export function computeWeekdayStats(
  entries: readonly Entry[],
  firstWeekday: Weekday,
): WeekdayStat[] {
  const entriesByWeekday: Record<Weekday, Entry[]> = [[], [], [], [], [], [], []];
  for (const entry of entries) entriesByWeekday[getWeekday(entry.date)].push(entry);

  return listWeekdays(firstWeekday).map((weekday) => {
    const { avg, count } = summarizeMoods(entriesByWeekday[weekday]);
    return { weekday, avg: count >= MIN_ENTRIES_PER_WEEKDAY ? avg : null };
  });
}
