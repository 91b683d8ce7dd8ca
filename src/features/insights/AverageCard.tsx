import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoodFace } from '@/components/MoodFace';
import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { AverageStat } from '@/domain/statistics/averages';
import { formatAverage, getNearestMood } from '@/domain/statistics/rounding';
import { formatEntryCount } from '@/domain/text';

export function AverageCard({ windowDays, avg, count }: AverageStat): ReactElement {
  const title = `Last ${windowDays} days`;
  const spokenAverage = avg === null ? 'no average' : `average ${formatAverage(avg)}`;

  return (
    <AccessibleGroup
      label={`${title}, ${spokenAverage}, ${formatEntryCount(count)}`}
      className="min-w-[47%] grow"
    >
      <Card className="grow gap-1 p-4">
        <AppText variant="caption" color="textMuted">
          {title}
        </AppText>
        <View className="flex-row items-center justify-between gap-1">
          <AppText variant="metric" color={avg === null ? 'textMuted' : 'text'}>
            {avg === null ? '—' : formatAverage(avg)}
          </AppText>
          {avg !== null && <MoodFace mood={getNearestMood(avg)} size={40} />}
        </View>
        <AppText variant="caption" color="textMuted">
          {formatEntryCount(count)}
        </AppText>
      </Card>
    </AccessibleGroup>
  );
}
