import type { Mood } from '../mood';

/**
 * Rounds `numerator / denominator` to one decimal, half away from zero. Both are integers and
 * `denominator` is positive; integer arithmetic keeps a tie such as 87 / 20 exact.
 */
export function roundRatio(numerator: number, denominator: number): number {
  const tenths = Math.floor((20 * Math.abs(numerator) + denominator) / (2 * denominator));
  return numerator < 0 && tenths > 0 ? -tenths / 10 : tenths / 10;
}

/** Returns the face for a displayed average: 3.5 is Good. */
export function getNearestMood(average: number): Mood {
  return Math.round(average) as Mood;
}

export function formatAverage(average: number): string {
  return average.toFixed(1);
}

/** Returns "+2.0", "-0.7" or "0.0". */
export function formatDifference(difference: number): string {
  return `${difference > 0 ? '+' : ''}${difference.toFixed(1)}`;
}
