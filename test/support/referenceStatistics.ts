// Naive definitions of the statistics, sharing no code with src/.

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const computeMean = (values) => sumValues(values) / values.length;

/** Picks the nearest tenth by exact comparison, trying values further from zero first. */
function roundFraction(numerator, denominator) {
  let nearest = 50;
  const getDistance = (tenths) => Math.abs(10 * numerator - tenths * denominator);
  for (let magnitude = 50; magnitude >= 0; magnitude -= 1) {
    for (const tenths of [magnitude, -magnitude]) {
      if (getDistance(tenths) < getDistance(nearest)) nearest = tenths;
    }
  }
  return nearest / 10;
}

export function computeReferenceAverage(moods) {
  return moods.length === 0 ? null : roundFraction(sumValues(moods), moods.length);
}

function computeAutocorrelation(values) {
  const mean = computeMean(values);
  const deviations = values.map((value) => value - mean);
  const variation = sumValues(deviations.map((deviation) => deviation ** 2));
  const covariation = sumValues(
    deviations.slice(1).map((deviation, index) => deviation * deviations[index]),
  );
  return variation === 0 ? 0 : Math.max(0, covariation / variation);
}

export function computeReferenceComparison(moods, isMemberByIndex) {
  const withMoods = moods.filter((_, index) => isMemberByIndex[index]);
  const withoutMoods = moods.filter((_, index) => !isMemberByIndex[index]);
  const [withCount, withoutCount] = [withMoods.length, withoutMoods.length];
  const diff =
    withCount > 0 && withoutCount > 0
      ? roundFraction(
          sumValues(withMoods) * withoutCount - sumValues(withoutMoods) * withCount,
          withCount * withoutCount,
        )
      : 0;

  const mean = computeMean(moods);
  const sd = Math.sqrt(sumValues(moods.map((mood) => (mood - mean) ** 2)) / (moods.length - 1));
  const r = computeAutocorrelation(moods) * computeAutocorrelation(isMemberByIndex.map(Number));
  const threshold =
    3.3 * sd * Math.sqrt(1 / withCount + 1 / withoutCount) * Math.sqrt((1 + r) / (1 - r));

  return {
    withAvg: computeReferenceAverage(withMoods) ?? 0,
    withoutAvg: computeReferenceAverage(withoutMoods) ?? 0,
    diff,
    withCount,
    withoutCount,
    qualifies: withCount >= 3 && withoutCount >= 3,
    isClearPattern:
      withCount >= 7 &&
      withoutCount >= 7 &&
      diff !== 0 &&
      Math.abs(computeMean(withMoods) - computeMean(withoutMoods)) >= threshold,
  };
}
