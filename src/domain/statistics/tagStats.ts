import type { Entry, Tag } from '../journal';
import { compareTagNames } from '../tags';
import { compareGroup, type Comparison } from './comparison';
import { createMoodSeries } from './moodSeries';

const STANDOUT_THRESHOLD = 0.5;
const MAX_POSITIVE_STANDOUTS = 2;

export interface TagStat extends Comparison {
  tagId: string;
  name: string;
}

/** Returns one result per tag, in the order of `tags`, from one pass over `entries`. */
export function computeTagStats(entries: readonly Entry[], tags: readonly Tag[]): TagStat[] {
  const indexesByTagId = new Map(tags.map((tag): [string, number[]] => [tag.id, []]));
  entries.forEach((entry, index) => {
    for (const tagId of entry.tagIds) indexesByTagId.get(tagId)?.push(index);
  });

  const series = createMoodSeries(entries.map((entry) => entry.mood));
  return tags.map(({ id, name }) => ({
    tagId: id,
    name,
    ...compareGroup(series, indexesByTagId.get(id) ?? []),
  }));
}

/** Returns the qualifying tags from best to worst. Ties go to more tagged days, then to the name. */
export function rankTagStats(tagStats: readonly TagStat[]): TagStat[] {
  return tagStats
    .filter((stat) => stat.qualifies)
    .sort(
      (first, second) =>
        second.diff - first.diff ||
        second.withCount - first.withCount ||
        compareTagNames(first.name, second.name),
    );
}

/** Returns up to two positive tags, then the most negative one. */
export function selectStandouts(rankedStats: readonly TagStat[]): TagStat[] {
  const lowestDiff = Math.min(-STANDOUT_THRESHOLD, ...rankedStats.map((stat) => stat.diff));
  return [
    ...rankedStats
      .filter((stat) => stat.diff >= STANDOUT_THRESHOLD)
      .slice(0, MAX_POSITIVE_STANDOUTS),
    ...rankedStats.filter((stat) => stat.diff === lowestDiff).slice(0, 1),
  ];
}
