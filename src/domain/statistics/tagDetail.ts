import { toDayNumber } from '../dateKey';
import type { Entry } from '../journal';
import { compareGroup, type Comparison } from './comparison';
import { createMoodSeries } from './moodSeries';
import { summarizeMoods, type MoodSummary } from './moodSummary';

export interface TagDetail {
  sameDay: Comparison;
  dayAfter: Comparison;
  withSummary: MoodSummary;
  withoutSummary: MoodSummary;
  /** Newest first. */
  taggedEntries: Entry[];
}

/** Compares the mood after a tagged day with the mood after an untagged one. Both days need entries. */
function compareDayAfter(entries: readonly Entry[], tagId: string): Comparison {
  const nextDayMoods: number[] = [];
  const afterTaggedIndexes: number[] = [];
  let previousDayNumber = -Infinity;
  let wasPreviousTagged = false;

  for (const entry of entries) {
    const dayNumber = toDayNumber(entry.date);
    if (dayNumber === previousDayNumber + 1) {
      if (wasPreviousTagged) afterTaggedIndexes.push(nextDayMoods.length);
      nextDayMoods.push(entry.mood);
    }
    previousDayNumber = dayNumber;
    wasPreviousTagged = entry.tagIds.includes(tagId);
  }
  return compareGroup(createMoodSeries(nextDayMoods), afterTaggedIndexes);
}

export function computeTagDetail(entries: readonly Entry[], tagId: string): TagDetail {
  const taggedEntries: Entry[] = [];
  const untaggedEntries: Entry[] = [];
  const taggedIndexes: number[] = [];
  entries.forEach((entry, index) => {
    if (entry.tagIds.includes(tagId)) {
      taggedEntries.push(entry);
      taggedIndexes.push(index);
    } else {
      untaggedEntries.push(entry);
    }
  });

  return {
    sameDay: compareGroup(createMoodSeries(entries.map((entry) => entry.mood)), taggedIndexes),
    dayAfter: compareDayAfter(entries, tagId),
    withSummary: summarizeMoods(taggedEntries),
    withoutSummary: summarizeMoods(untaggedEntries),
    taggedEntries: taggedEntries.reverse(),
  };
}
