import { shiftDate, type DateKey } from '@/domain/dateKey';
import { createJournal, type Entry, type Journal } from '@/domain/journal';
import { CUSTOM_TAG_LIMIT } from '@/domain/tags';

import { createSeededRandom, roundToMood } from './seededRandom';

const WORDS =
  'a long walk slow morning rain tea with friends late train home quiet café garden'.split(' ');
const MAX_WORDS_PER_NOTE = 10;

/** Returns `entryCount` consecutive entries that end today, with 35 tags and about three a day. */
export function generateJournal(entryCount: number, today: DateKey, seed: number): Journal {
  const { nextFloat, nextNormal } = createSeededRandom(seed);
  const pickWord = (): string => WORDS[Math.floor(nextFloat() * WORDS.length)] ?? '';
  const journal = createJournal(Date.parse(today));
  const customTags = Array.from({ length: CUSTOM_TAG_LIMIT }, (_, index) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `Topic ${index + 1}`,
    isPreset: false,
    createdAt: Date.parse(today),
  }));
  const tags = [...journal.tags, ...customTags];

  const entries = Array.from({ length: entryCount }, (_, index): Entry => {
    const date = shiftDate(today, index + 1 - entryCount);
    const tagIds = tags
      .filter((tag) => nextFloat() < (tag.isPreset ? 0.3 : 0.05))
      .map(({ id }) => id);
    const effect =
      (tagIds.includes('preset-exercise') ? 0.8 : 0) - (tagIds.includes('preset-work') ? 0.6 : 0);
    const createdAt = Date.parse(`${date}T20:00:00Z`);
    return {
      date,
      mood: roundToMood(3.3 + effect + 0.9 * nextNormal()),
      note: Array.from({ length: Math.floor(nextFloat() * MAX_WORDS_PER_NOTE) }, pickWord).join(
        ' ',
      ),
      tagIds,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return { ...journal, entries, tags };
}
