/** Moods in date order, with the figures that every comparison over them shares. */
export interface MoodSeries {
  moods: readonly number[];
  sum: number;
  /** The sample standard deviation. */
  standardDeviation: number;
  autocorrelation: number;
}

interface SeriesSums {
  length: number;
  sum: number;
  sumOfSquares: number;
  /** The sum of each value times the value after it. */
  sumOfAdjacentProducts: number;
  /** The first value plus the last. */
  sumOfEnds: number;
}

/** Returns the lag-1 autocorrelation, floored at 0. A constant series has 0. */
export function computeAutocorrelation(sums: SeriesSums): number {
  const { length, sum, sumOfSquares, sumOfAdjacentProducts, sumOfEnds } = sums;
  const mean = sum / length;
  const variation = sumOfSquares - sum * mean;
  const covariation =
    sumOfAdjacentProducts - mean * (2 * sum - sumOfEnds) + (length - 1) * mean * mean;
  return variation > 0 ? Math.max(0, covariation / variation) : 0;
}

export function createMoodSeries(moods: readonly number[]): MoodSeries {
  const { length } = moods;
  let sum = 0;
  let sumOfSquares = 0;
  let sumOfAdjacentProducts = 0;
  let previousMood = 0;
  for (const mood of moods) {
    sum += mood;
    sumOfSquares += mood * mood;
    sumOfAdjacentProducts += previousMood * mood;
    previousMood = mood;
  }
  const sumOfEnds = (moods[0] ?? 0) + previousMood;

  return {
    moods,
    sum,
    standardDeviation:
      length > 1 ? Math.sqrt((sumOfSquares - (sum * sum) / length) / (length - 1)) : 0,
    autocorrelation: computeAutocorrelation({
      length,
      sum,
      sumOfSquares,
      sumOfAdjacentProducts,
      sumOfEnds,
    }),
  };
}
