import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { AppText } from '@/components/ui/AppText';
import type { TagStat } from '@/domain/statistics/tagStats';

import { describeShortfalls } from './comparisonText';

export function UnrankedTagRow({ stat }: { stat: TagStat }): ReactElement {
  const shortfalls = describeShortfalls(stat);

  return (
    <AccessibleGroup
      label={[stat.name, ...shortfalls].join(', ')}
      className="flex-row flex-wrap items-center justify-between gap-x-3 py-3.5"
    >
      <AppText variant="label" isStrong className="max-w-full">
        {stat.name}
      </AppText>
      <View className="max-w-full items-end">
        {shortfalls.map((shortfall) => (
          <AppText key={shortfall} variant="caption" color="textMuted">
            {shortfall}
          </AppText>
        ))}
      </View>
    </AccessibleGroup>
  );
}
