import { shiftDate, type DateKey } from '../dateKey';
import { getEntriesBetween } from '../entries';
import type { Entry } from '../journal';
import { summarizeMoods } from './moodSummary';

export interface AverageStat {
  windowDays: 7 | 30;
  avg: number | null;
  count: number;
}

/** The window is the last `windowDays` days including `today`. */
export function computeAverage(
  entries: readonly Entry[],
  today: DateKey,
  windowDays: AverageStat['windowDays'],
): AverageStat {
  const { avg, count } = summarizeMoods(
    getEntriesBetween(entries, shiftDate(today, 1 - windowDays), today),
  );
  return { windowDays, avg, count };
}
