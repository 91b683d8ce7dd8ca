import type { Entry } from '../journal';
import { MOOD_NAMES, MOODS, type Mood } from '../mood';
import { roundRatio } from './rounding';

export type MoodCounts = Record<Mood, number>;

export interface MoodSummary {
  count: number;
  /** Rounded to one decimal. Null when `count` is 0. */
  avg: number | null;
  moodCounts: MoodCounts;
}

export function summarizeMoods(entries: readonly Entry[]): MoodSummary {
  const moodCounts: MoodCounts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const entry of entries) moodCounts[entry.mood] += 1;

  const count = entries.length;
  const sum = MOODS.reduce((total, mood) => total + mood * moodCounts[mood], 0);
  return { count, avg: count === 0 ? null : roundRatio(sum, count), moodCounts };
}

/** Returns "1 Awful, 3 Good", leaving out moods that do not occur. */
export function describeMoodCounts(moodCounts: MoodCounts): string {
  return MOODS.filter((mood) => moodCounts[mood] > 0)
    .map((mood) => `${moodCounts[mood]} ${MOOD_NAMES[mood]}`)
    .join(', ');
}
