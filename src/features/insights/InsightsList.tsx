import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { TitleHeader } from '@/components/ui/headers';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/Section';
import type { Entry, Journal } from '@/domain/journal';
import { computeInsights, type Insights } from '@/domain/statistics/insights';
import type { TagStat } from '@/domain/statistics/tagStats';
import { formatCount } from '@/domain/text';
import { useFirstWeekday, useToday } from '@/state/dateContext';

import { AverageCard } from './AverageCard';
import { RankedTagRow } from './RankedTagRow';
import { StandoutsSection } from './StandoutsSection';
import { TrendSection } from './TrendSection';
import { UnrankedTagRow } from './UnrankedTagRow';
import { WeekdaySection } from './WeekdaySection';

const EVIDENCE_EXPLANATION =
  'A clear pattern is a gap bigger than your usual ups and downs would explain. It shows what goes together, not what causes what. Gaps are worked out before the averages are rounded.';

interface ListItem {
  key: string;
  /** The list reuses a view only for an item of the same type. */
  type: string;
  element: ReactElement;
}

function createSingleItem(key: string, className: string, content: ReactElement): ListItem {
  return { key, type: key, element: <View className={className}>{content}</View> };
}

/** Returns a heading and a row per tag, or nothing when `stats` is empty. */
function createTagItems(
  type: string,
  heading: ReactElement,
  stats: readonly TagStat[],
  Row: ComponentType<{ stat: TagStat }>,
): ListItem[] {
  if (stats.length === 0) return [];

  const rows = stats.map((stat, index) => ({
    key: stat.tagId,
    type,
    element: (
      <CardSegment isFirst={index === 0} isLast={index === stats.length - 1}>
        <Row stat={stat} />
      </CardSegment>
    ),
  }));
  return [createSingleItem(`${type}Heading`, 'pb-2.5 pt-5', heading), ...rows];
}

function createItems(insights: Insights, entries: readonly Entry[]): ListItem[] {
  const { averages, standouts, rankedTags, unrankedTags, weekdays } = insights;
  const averageCards = averages.map((average) => (
    <AverageCard key={average.windowDays} {...average} />
  ));
  const explanation = (
    <AppText variant="caption" color="textMuted">
      {EVIDENCE_EXPLANATION}
    </AppText>
  );

  return [
    createSingleItem('averages', 'flex-row flex-wrap gap-2.5 pt-4', <>{averageCards}</>),
    createSingleItem('standouts', 'pt-5', <StandoutsSection standouts={standouts} />),
    ...createTagItems(
      'ranked',
      <SectionHeading title="Your tags" detail="Best to worst" />,
      rankedTags,
      RankedTagRow,
    ),
    ...(rankedTags.length > 0 ? [createSingleItem('explanation', 'px-1 pt-2.5', explanation)] : []),
    ...createTagItems(
      'unranked',
      <SectionHeading title="Not enough data yet" />,
      unrankedTags,
      UnrankedTagRow,
    ),
    createSingleItem('trend', 'pt-5', <TrendSection entries={entries} />),
    createSingleItem('weekdays', 'pt-5', <WeekdaySection weekdays={weekdays} />),
  ];
}

/** Virtualized, so that opening the tab costs the same with 5 tags as with 35. */
export const InsightsList = memo(function InsightsList({
  entries,
  tags,
}: Pick<Journal, 'entries' | 'tags'>): ReactElement {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const items = useMemo(
    () => createItems(computeInsights(entries, tags, today, firstWeekday), entries),
    [entries, tags, today, firstWeekday],
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => item.element}
      ListHeaderComponent={
        <TitleHeader eyebrow={`From ${formatCount(entries.length, 'check-in')}`} title="Insights" />
      }
    />
  );
});
