import { compareGroup } from '@/domain/statistics/comparison';
import { createMoodSeries } from '@/domain/statistics/moodSeries';

import { createSeededRandom, roundToMood, type SeededRandom } from './seededRandom';

const NOISE_TAG_COUNT = 35;
const TRUE_EFFECT = 0.8;
const TRUE_TAG_RATE = 0.3;

export interface SimulationOptions {
  entryCount: number;
  journalCount: number;
  /** How strongly a day's mood and tags follow the day before, from 0 (not at all) to below 1. */
  persistence: number;
  seed: number;
}

/** Returns scores with mean 3.2 and standard deviation 0.9, each following the one before. */
function generateScores(
  random: SeededRandom,
  { entryCount, persistence }: SimulationOptions,
): number[] {
  let deviation = random.nextNormal();
  return Array.from({ length: entryCount }, () => {
    deviation = persistence * deviation + Math.sqrt(1 - persistence ** 2) * random.nextNormal();
    return 3.2 + 0.9 * deviation;
  });
}

function generateTaggedIndexes(
  random: SeededRandom,
  { entryCount, persistence }: SimulationOptions,
  rate: number,
): number[] {
  const indexes: number[] = [];
  let isTagged = false;
  for (let index = 0; index < entryCount; index += 1) {
    if (index === 0 || random.nextFloat() >= persistence) isTagged = random.nextFloat() < rate;
    if (isTagged) indexes.push(index);
  }
  return indexes;
}

function measureRate(
  options: SimulationOptions,
  runTrial: (random: SeededRandom) => boolean,
): number {
  const random = createSeededRandom(options.seed);
  const outcomes = Array.from({ length: options.journalCount }, () => runTrial(random));
  return outcomes.filter(Boolean).length / options.journalCount;
}

/** Returns the share of journals in which any of 35 unrelated tags, on 5 to 50% of days, is a clear pattern. */
export function measureFalsePatternRate(options: SimulationOptions): number {
  return measureRate(options, (random) => {
    const series = createMoodSeries(generateScores(random, options).map(roundToMood));
    const rates = Array.from({ length: NOISE_TAG_COUNT }, () => 0.05 + 0.45 * random.nextFloat());
    return rates.some(
      (rate) => compareGroup(series, generateTaggedIndexes(random, options, rate)).isClearPattern,
    );
  });
}

/** Returns the share of journals in which a tag that adds 0.8 on 30% of days is a clear pattern. */
export function measureDetectionRate(options: SimulationOptions): number {
  return measureRate(options, (random) => {
    const taggedIndexes = generateTaggedIndexes(random, options, TRUE_TAG_RATE);
    const taggedSet = new Set(taggedIndexes);
    const moods = generateScores(random, options).map((score, index) =>
      roundToMood(score + (taggedSet.has(index) ? TRUE_EFFECT : 0)),
    );
    return compareGroup(createMoodSeries(moods), taggedIndexes).isClearPattern;
  });
}
