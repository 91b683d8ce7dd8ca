import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getMoodColorName } from '@/components/moodColors';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MOODS } from '@/domain/mood';
import { formatAverage, formatDifference, getNearestMood } from '@/domain/statistics/rounding';
import type { TagStat } from '@/domain/statistics/tagStats';
import { formatCount } from '@/domain/text';
import { usePalette } from '@/theme/ColorSchemeContext';

import { describeSide, getDifferenceTone, getEvidenceLabel } from './comparisonText';
import { EvidenceLabel } from './EvidenceLabel';

interface AverageBarProps {
  side: 'With' | 'Without';
  average: number;
  dayCount: number;
}

function AverageBar({ side, average, dayCount }: AverageBarProps): ReactElement {
  const color =
    usePalette()[side === 'With' ? getMoodColorName(getNearestMood(average)) : 'neutralBar'];

  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="dense" color="textMuted" className="w-[60px]">
        {side}
      </AppText>
      <View className="h-2 flex-1 rounded-full bg-surfaceMuted">
        <View
          className="h-2 rounded-full"
          style={{ width: `${(100 * average) / MOODS.length}%`, backgroundColor: color }}
        />
      </View>
      <AppText variant="dense" isStrong className="w-6">
        {formatAverage(average)}
      </AppText>
      <AppText variant="dense" color="textMuted" className="w-[68px] text-right">
        {formatCount(dayCount, 'day')}
      </AppText>
    </View>
  );
}

export function RankedTagRow({ stat }: { stat: TagStat }): ReactElement {
  const navigation = useNavigation();
  const spokenSentences = [
    `${stat.name}, ${formatDifference(stat.diff)}`,
    describeSide('With', stat.withAvg, stat.withCount),
    describeSide('Without', stat.withoutAvg, stat.withoutCount),
    getEvidenceLabel(stat),
  ];

  return (
    <Touchable
      label={spokenSentences.join('. ')}
      onPress={() => navigation.navigate('TagDetail', { tagId: stat.tagId })}
      className="gap-2 py-3.5"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="label" isStrong className="max-w-full">
            {stat.name}
          </AppText>
          <EvidenceLabel comparison={stat} />
        </View>
        <Badge isStrong text={formatDifference(stat.diff)} tone={getDifferenceTone(stat.diff)} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </View>
      <AverageBar side="With" average={stat.withAvg} dayCount={stat.withCount} />
      <AverageBar side="Without" average={stat.withoutAvg} dayCount={stat.withoutCount} />
    </Touchable>
  );
}
