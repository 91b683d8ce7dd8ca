import type { DateKey, Weekday } from '../dateKey';
import type { Entry, Tag } from '../journal';
import { sortTags } from '../tags';
import { computeAverage, type AverageStat } from './averages';
import { computeTagStats, rankTagStats, selectStandouts, type TagStat } from './tagStats';
import { computeWeekdayStats, type WeekdayStat } from './weekdays';

export const MIN_ENTRIES_FOR_INSIGHTS = 3;

export interface Insights {
  averages: AverageStat[];
  standouts: TagStat[];
  rankedTags: TagStat[];
  /** The tags that do not qualify, in display order. */
  unrankedTags: TagStat[];
  weekdays: WeekdayStat[];
}

export function computeInsights(
  entries: readonly Entry[],
  tags: readonly Tag[],
  today: DateKey,
  firstWeekday: Weekday,
): Insights {
  const tagStats = computeTagStats(entries, sortTags(tags));
  const rankedTags = rankTagStats(tagStats);

  return {
    averages: [computeAverage(entries, today, 7), computeAverage(entries, today, 30)],
    standouts: selectStandouts(rankedTags),
    rankedTags,
    unrankedTags: tagStats.filter((stat) => !stat.qualifies),
    weekdays: computeWeekdayStats(entries, firstWeekday),
  };
}
