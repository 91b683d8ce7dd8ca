import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { EntryList } from '@/components/EntryList';
import { MoodDistributionBar } from '@/components/MoodDistributionBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { InfoCard } from '@/components/ui/InfoCard';
import { SectionHeading } from '@/components/ui/Section';
import { TONES } from '@/components/ui/tones';
import { formatDifference } from '@/domain/statistics/rounding';
import { computeTagDetail, type TagDetail } from '@/domain/statistics/tagDetail';
import { formatInteger } from '@/domain/text';
import { useJournal } from '@/state/journalContext';

import {
  describeEvidence,
  describeShortfalls,
  describeSide,
  getDifferenceTone,
  getEvidenceLabel,
} from './comparisonText';
import { DayAfterCard } from './DayAfterCard';

function DifferenceCard({ sameDay, withSummary, withoutSummary }: TagDetail): ReactElement {
  // Editing a day from the list below can take the tag under the minimum.
  if (!sameDay.qualifies) {
    return (
      <InfoCard
        icon="hourglass-outline"
        message={['Not enough data yet', ...describeShortfalls(sameDay)].join('\n')}
      />
    );
  }

  return (
    <Card className="gap-3 p-[18px]">
      <View accessible className="flex-row flex-wrap items-center gap-x-3">
        <AppText variant="metric" color={TONES[getDifferenceTone(sameDay.diff)].color}>
          {formatDifference(sameDay.diff)}
        </AppText>
        <Badge
          text={getEvidenceLabel(sameDay)}
          tone={sameDay.isClearPattern ? 'primary' : 'neutral'}
        />
      </View>
      <AppText variant="label" color="textMuted">
        {describeEvidence(sameDay)}
      </AppText>
      <MoodDistributionBar
        caption={describeSide('With', sameDay.withAvg, sameDay.withCount)}
        summary={withSummary}
      />
      <MoodDistributionBar
        caption={describeSide('Without', sameDay.withoutAvg, sameDay.withoutCount)}
        summary={withoutSummary}
      />
    </Card>
  );
}

export function TagDetailScreen({ route }: StaticScreenProps<{ tagId: string }>): ReactElement {
  const { tagId } = route.params;
  const entries = useJournal((journal) => journal.entries);
  const tags = useJournal((journal) => journal.tags);
  const detail = useMemo(() => computeTagDetail(entries, tagId), [entries, tagId]);
  const tagName = tags.find((tag) => tag.id === tagId)?.name ?? '';

  const header = (
    <View className="gap-3 pb-2.5">
      <DifferenceCard {...detail} />
      <DayAfterCard tagName={tagName} comparison={detail.dayAfter} />
      {detail.taggedEntries.length > 0 && (
        <View className="pt-2.5">
          <SectionHeading title="Tagged days" detail={formatInteger(detail.taggedEntries.length)} />
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <BackHeader title={tagName} />
      <EntryList entries={detail.taggedEntries} tags={tags} header={header} />
    </Screen>
  );
}
