import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { MIN_DAYS_PER_SIDE, type Comparison } from '@/domain/statistics/comparison';
import { formatAverage, formatDifference } from '@/domain/statistics/rounding';

import { getDifferenceTone } from './comparisonText';
import { EvidenceLabel } from './EvidenceLabel';

interface DayAfterCardProps {
  tagName: string;
  comparison: Comparison;
}

export function DayAfterCard({ tagName, comparison }: DayAfterCardProps): ReactElement {
  const { qualifies, withAvg, withoutAvg, diff } = comparison;

  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
      <IconTile icon="sunny-outline" tone={qualifies ? 'primary' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label" isStrong>
            The day after
          </AppText>
          {qualifies && (
            <Badge isStrong text={formatDifference(diff)} tone={getDifferenceTone(diff)} />
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {qualifies
            ? `${formatAverage(withAvg)} after ${tagName}, ${formatAverage(withoutAvg)} after other days`
            : `Shows once ${MIN_DAYS_PER_SIDE} days with this tag and ${MIN_DAYS_PER_SIDE} without are each followed by a check-in.`}
        </AppText>
        {qualifies && <EvidenceLabel comparison={comparison} />}
      </View>
    </Card>
  );
}
