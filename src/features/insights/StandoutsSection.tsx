import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { InfoCard } from '@/components/ui/InfoCard';
import { Section } from '@/components/ui/Section';
import { formatDifference } from '@/domain/statistics/rounding';
import type { TagStat } from '@/domain/statistics/tagStats';

import { getDifferenceTone } from './comparisonText';
import { EvidenceLabel } from './EvidenceLabel';

function StandoutRow({ stat }: { stat: TagStat }): ReactElement {
  const isPositive = stat.diff > 0;

  return (
    <View accessible className="flex-row items-center gap-3 py-3.5">
      <IconTile
        icon={isPositive ? 'trending-up' : 'trending-down'}
        tone={getDifferenceTone(stat.diff)}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">
          Days tagged{' '}
          <AppText variant="label" isStrong>
            {stat.name}
          </AppText>
          {` tend to go ${isPositive ? 'better' : 'worse'} (${formatDifference(stat.diff)}).`}
        </AppText>
        <EvidenceLabel comparison={stat} />
      </View>
    </View>
  );
}

export function StandoutsSection({ standouts }: { standouts: readonly TagStat[] }): ReactElement {
  return (
    <Section title="Standouts">
      {standouts.length === 0 ? (
        <InfoCard icon="leaf-outline" message="No clear standouts yet." />
      ) : (
        <ListCard>
          {standouts.map((stat) => (
            <StandoutRow key={stat.tagId} stat={stat} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
