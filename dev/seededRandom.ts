import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { Mood } from '@/domain/mood';

export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextFloat: () => number;
  /** Standard normal. */
  nextNormal: () => number;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const nextFloat = (): number => uniformFloat64(generator);
  return {
    nextFloat,
    nextNormal: () =>
      Math.sqrt(-2 * Math.log(1 - nextFloat())) * Math.cos(2 * Math.PI * nextFloat()),
  };
}

export function roundToMood(score: number): Mood {
  return Math.min(5, Math.max(1, Math.round(score))) as Mood;
}
