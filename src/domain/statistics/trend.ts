import { shiftDate, toDayNumber, type DateKey } from '../dateKey';
import { getEntriesBetween } from '../entries';
import type { Entry } from '../journal';
import type { Mood } from '../mood';
import { summarizeMoods, type MoodSummary } from './moodSummary';
import { roundRatio } from './rounding';

const TREND_RANGES = [30, 90, 365] as const;
const TRAILING_DAY_COUNT = 7;

export type TrendRange = (typeof TREND_RANGES)[number];

export interface TrendDay {
  /** Null on a day without an entry. */
  mood: Mood | null;
  /** The average of this day and the six before it. Null when none of them has an entry. */
  trailingAverage: number | null;
}

export interface Trend {
  firstDate: DateKey;
  /** One element per day, ending today. */
  days: TrendDay[];
  summary: MoodSummary;
}

/** A longer range is offered only when the journal starts before the next shorter one. */
export function listTrendRanges(entries: readonly Entry[], today: DateKey): TrendRange[] {
  const journalDayCount = toDayNumber(today) - toDayNumber(entries[0]?.date ?? today) + 1;
  return TREND_RANGES.filter(
    (_, index) => journalDayCount > (TREND_RANGES[index - 1] ?? -Infinity),
  );
}

export function computeTrend(entries: readonly Entry[], today: DateKey, range: TrendRange): Trend {
  const firstDate = shiftDate(today, 1 - range);
  // The first day's window starts before the range does.
  const windowStart = shiftDate(firstDate, 1 - TRAILING_DAY_COUNT);
  const startDayNumber = toDayNumber(windowStart);
  const moods = new Array<Mood | null>(range + TRAILING_DAY_COUNT - 1).fill(null);
  for (const entry of getEntriesBetween(entries, windowStart, today)) {
    moods[toDayNumber(entry.date) - startDayNumber] = entry.mood;
  }

  const days = moods.slice(TRAILING_DAY_COUNT - 1).map((mood, dayIndex): TrendDay => {
    const windowMoods = moods
      .slice(dayIndex, dayIndex + TRAILING_DAY_COUNT)
      .filter((value) => value !== null);
    const sum = windowMoods.reduce<number>((total, value) => total + value, 0);
    return {
      mood,
      trailingAverage: windowMoods.length > 0 ? roundRatio(sum, windowMoods.length) : null,
    };
  });

  return { firstDate, days, summary: summarizeMoods(getEntriesBetween(entries, firstDate, today)) };
}
