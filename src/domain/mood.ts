export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES: Record<Mood, string> = {
  1: 'Awful',
  2: 'Bad',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export function isMood(value: unknown): value is Mood {
  return value === 1 || value === 2 || value === 3 || value === 4 || value === 5;
}
