import { MOODS, type Mood } from '@/domain/mood';
import type { TrendDay } from '@/domain/statistics/trend';

const MOOD_ROW_HEIGHT = 28;
export const CHART_HEIGHT = MOODS.length * MOOD_ROW_HEIGHT;
/** Leaves room for the first and last dots. */
const HORIZONTAL_INSET = 5;

export function getMoodY(mood: number): number {
  return CHART_HEIGHT - (mood - 0.5) * MOOD_ROW_HEIGHT;
}

function formatPoint(dayIndex: number, dayCount: number, mood: number, width: number): string {
  const x = HORIZONTAL_INSET + (dayIndex / (dayCount - 1)) * (width - 2 * HORIZONTAL_INSET);
  return `${x.toFixed(1)} ${getMoodY(mood).toFixed(1)}`;
}

/** A segment this short, stroked with round caps, is a dot. */
const DOT_SEGMENT = 'h0.01';

export function buildDotsPath(days: readonly TrendDay[], mood: Mood, width: number): string {
  return days
    .map((day, index) =>
      day.mood === mood ? `M${formatPoint(index, days.length, mood, width)}${DOT_SEGMENT}` : '',
    )
    .join('');
}

/** The line starts again after each day whose window is empty. */
export function buildAveragePath(days: readonly TrendDay[], width: number): string {
  return days
    .map(({ trailingAverage }, index) => {
      if (trailingAverage === null) return '';
      const point = formatPoint(index, days.length, trailingAverage, width);
      const startsLine = (days[index - 1]?.trailingAverage ?? null) === null;
      return startsLine ? `M${point}${DOT_SEGMENT}` : `L${point}`;
    })
    .join('');
}
