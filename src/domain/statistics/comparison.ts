import { computeAutocorrelation, type MoodSeries } from './moodSeries';
import { roundRatio } from './rounding';

/** Each side needs this many days before the two are compared. */
export const MIN_DAYS_PER_SIDE = 3;
const MIN_DAYS_PER_SIDE_FOR_EVIDENCE = 7;
/** In standard errors. Fewer than 5% of journals with 35 unrelated tags pass it with any of them. */
const EVIDENCE_THRESHOLD = 3.3;

/** The averages and `diff` are rounded to one decimal, and are 0 while their side has no days. */
export interface Comparison {
  withAvg: number;
  withoutAvg: number;
  diff: number;
  withCount: number;
  withoutCount: number;
  qualifies: boolean;
  isClearPattern: boolean;
}

function roundMean(sum: number, count: number): number {
  return count === 0 ? 0 : roundRatio(sum, count);
}

/** Returns the smallest difference that counts as a clear pattern for a group of this shape. */
function computeEvidenceThreshold(
  series: MoodSeries,
  memberIndexes: readonly number[],
  adjacentPairCount: number,
): number {
  const { length } = series.moods;
  const withCount = memberIndexes.length;
  const membershipAutocorrelation = computeAutocorrelation({
    length,
    sum: withCount,
    sumOfSquares: withCount,
    sumOfAdjacentProducts: adjacentPairCount,
    sumOfEnds: Number(memberIndexes[0] === 0) + Number(memberIndexes.at(-1) === length - 1),
  });

  // Moods and tags both come in runs, and a run of days is less evidence than separate days.
  const correlation = series.autocorrelation * membershipAutocorrelation;
  const runCorrection = Math.sqrt((1 + correlation) / (1 - correlation));
  const standardError =
    series.standardDeviation * Math.sqrt(1 / withCount + 1 / (length - withCount));
  return EVIDENCE_THRESHOLD * standardError * runCorrection;
}

/** Compares the moods at `memberIndexes`, which are ascending, with the rest of `series`. */
export function compareGroup(series: MoodSeries, memberIndexes: readonly number[]): Comparison {
  const { moods } = series;
  let withSum = 0;
  let adjacentPairCount = 0;
  let previousIndex = -2;
  for (const index of memberIndexes) {
    withSum += moods[index] as number;
    if (index === previousIndex + 1) adjacentPairCount += 1;
    previousIndex = index;
  }

  const withCount = memberIndexes.length;
  const withoutCount = moods.length - withCount;
  const withoutSum = series.sum - withSum;
  const smallerCount = Math.min(withCount, withoutCount);
  // The difference of the unrounded means, as one integer ratio.
  const diffNumerator = withSum * withoutCount - withoutSum * withCount;
  const diffDenominator = withCount * withoutCount;
  const diff = roundMean(diffNumerator, diffDenominator);

  return {
    withAvg: roundMean(withSum, withCount),
    withoutAvg: roundMean(withoutSum, withoutCount),
    diff,
    withCount,
    withoutCount,
    qualifies: smallerCount >= MIN_DAYS_PER_SIDE,
    isClearPattern:
      smallerCount >= MIN_DAYS_PER_SIDE_FOR_EVIDENCE &&
      diff !== 0 &&
      Math.abs(diffNumerator / diffDenominator) >=
        computeEvidenceThreshold(series, memberIndexes, adjacentPairCount),
  };
}
