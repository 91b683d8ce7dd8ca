import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FacesIllustration } from '@/components/FacesIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { TitleHeader } from '@/components/ui/headers';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Journal } from '@/domain/journal';
import { computeInsights, MIN_ENTRIES_FOR_INSIGHTS } from '@/domain/statistics/insights';
import { formatCount } from '@/domain/text';
import { useFirstWeekday, useToday } from '@/state/dateContext';
import { useTabJournal } from '@/state/journalContext';

import { AverageCard } from './AverageCard';
import { RankedTagRow } from './RankedTagRow';
import { StandoutsSection } from './StandoutsSection';
import { TrendSection } from './TrendSection';
import { UnrankedTagRow } from './UnrankedTagRow';
import { WeekdaySection } from './WeekdaySection';

function EmptyInsights(): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <TitleHeader eyebrow="Your patterns" title="Insights" />
      <MessageView
        illustration={<FacesIllustration />}
        title="Patterns take a few days"
        message={`After ${MIN_ENTRIES_FOR_INSIGHTS} check-ins you will see your averages here, and soon after, which tags go with better days.`}
      >
        <Button
          label="Check in today"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      </MessageView>
    </ScrollContent>
  );
}

const InsightsContent = memo(function InsightsContent({
  entries,
  tags,
}: Pick<Journal, 'entries' | 'tags'>): ReactElement {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const { averages, standouts, rankedTags, unrankedTags, weekdays } = useMemo(
    () => computeInsights(entries, tags, today, firstWeekday),
    [entries, tags, today, firstWeekday],
  );

  return (
    <ScrollContent>
      <TitleHeader eyebrow={`From ${formatCount(entries.length, 'check-in')}`} title="Insights" />
      <View className="-mt-1 flex-row flex-wrap gap-2.5">
        {averages.map((average) => (
          <AverageCard key={average.windowDays} {...average} />
        ))}
      </View>
      <StandoutsSection standouts={standouts} />
      {rankedTags.length > 0 && (
        <Section title="Your tags" detail="Best to worst">
          <ListCard>
            {rankedTags.map((stat) => (
              <RankedTagRow key={stat.tagId} stat={stat} />
            ))}
          </ListCard>
          <AppText variant="caption" color="textMuted" className="px-1">
            A clear pattern is a gap bigger than your usual ups and downs would explain. It shows
            what goes together, not what causes what.
          </AppText>
        </Section>
      )}
      {unrankedTags.length > 0 && (
        <Section title="Not enough data yet">
          <ListCard>
            {unrankedTags.map((stat) => (
              <UnrankedTagRow key={stat.tagId} stat={stat} />
            ))}
          </ListCard>
        </Section>
      )}
      <TrendSection entries={entries} />
      <WeekdaySection weekdays={weekdays} />
    </ScrollContent>
  );
});

export function InsightsScreen(): ReactElement {
  const { entries, tags } = useTabJournal();

  return (
    <Screen>
      {entries.length < MIN_ENTRIES_FOR_INSIGHTS ? (
        <EmptyInsights />
      ) : (
        <InsightsContent entries={entries} tags={tags} />
      )}
    </Screen>
  );
}
