import type { Tone } from '@/components/ui/tones';
import { MIN_DAYS_PER_SIDE, type Comparison } from '@/domain/statistics/comparison';
import { formatAverage } from '@/domain/statistics/rounding';
import { formatCount } from '@/domain/text';

export function getEvidenceLabel({ isClearPattern }: Comparison): string {
  return isClearPattern ? 'Clear pattern' : 'Could be chance';
}

export function getDifferenceTone(difference: number): Tone {
  if (difference === 0) return 'neutral';
  return difference > 0 ? 'primary' : 'danger';
}

/** Returns "With: 4.7 over 3 days". */
export function describeSide(side: 'With' | 'Without', average: number, dayCount: number): string {
  return `${side}: ${formatAverage(average)} over ${formatCount(dayCount, 'day')}`;
}

/** Returns one line for each side that has too few days, such as "1 more tagged day needed". */
export function describeShortfalls({ withCount, withoutCount }: Comparison): string[] {
  return [
    { missingCount: MIN_DAYS_PER_SIDE - withCount, noun: 'more tagged day' },
    { missingCount: MIN_DAYS_PER_SIDE - withoutCount, noun: 'more untagged day' },
  ]
    .filter(({ missingCount }) => missingCount > 0)
    .map(({ missingCount, noun }) => `${formatCount(missingCount, noun)} needed`);
}

export function describeEvidence({ diff, isClearPattern }: Comparison): string {
  if (diff === 0) return 'Days with this tag go about the same as days without it.';

  const direction = `Days with this tag have gone ${diff > 0 ? 'better' : 'worse'}`;
  return isClearPattern
    ? `${direction}, by more than your usual ups and downs would explain.`
    : `${direction}, but with the days so far, your usual ups and downs could explain that.`;
}
