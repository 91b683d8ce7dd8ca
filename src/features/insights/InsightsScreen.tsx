import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FacesIllustration } from '@/components/FacesIllustration';
import { Button } from '@/components/ui/Button';
import { TitleHeader } from '@/components/ui/headers';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { MIN_ENTRIES_FOR_INSIGHTS } from '@/domain/statistics/insights';
import { formatCount } from '@/domain/text';
import { useTabJournal } from '@/state/journalContext';

import { InsightsList } from './InsightsList';

function EmptyInsights({ entryCount }: { entryCount: number }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <TitleHeader
        eyebrow={
          entryCount === 0 ? 'Your patterns' : `${formatCount(entryCount, 'check-in')} so far`
        }
        title="Insights"
      />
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

export function InsightsScreen(): ReactElement {
  const { entries, tags } = useTabJournal();

  return (
    <Screen>
      {entries.length < MIN_ENTRIES_FOR_INSIGHTS ? (
        <EmptyInsights entryCount={entries.length} />
      ) : (
        <InsightsList entries={entries} tags={tags} />
      )}
    </Screen>
  );
}
