import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getMoodColorName } from '@/components/moodColors';
import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoCard } from '@/components/ui/InfoCard';
import { Section } from '@/components/ui/Section';
import { formatAverage, getNearestMood } from '@/domain/statistics/rounding';
import { MIN_ENTRIES_PER_WEEKDAY, type WeekdayStat } from '@/domain/statistics/weekdays';
import { useDateFormatter } from '@/state/dateContext';
import { usePalette } from '@/theme/ColorSchemeContext';

const BAR_WIDTH = 26;
const BAR_HEIGHT_PER_MOOD = 18;
const EMPTY_BAR_HEIGHT = 4;
const MISSING_FIGURE_MESSAGE = `A weekday shows its average once it has ${MIN_ENTRIES_PER_WEEKDAY} check-ins.`;

function WeekdayBar({ weekday, avg }: WeekdayStat): ReactElement {
  const { formatWeekday } = useDateFormatter();
  const color = usePalette()[avg === null ? 'surfaceMuted' : getMoodColorName(getNearestMood(avg))];
  const height = avg === null ? EMPTY_BAR_HEIGHT : avg * BAR_HEIGHT_PER_MOOD;

  return (
    <View className="flex-1 items-center gap-1.5">
      <AppText variant="dense" isStrong color={avg === null ? 'textMuted' : 'text'}>
        {avg === null ? '—' : formatAverage(avg)}
      </AppText>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect width={BAR_WIDTH} height={height} rx={Math.min(9, height / 2)} fill={color} />
      </Svg>
      <AppText variant="dense" color="textMuted" numberOfLines={1}>
        {formatWeekday(weekday, 'weekdayShort')}
      </AppText>
    </View>
  );
}

export function WeekdaySection({ weekdays }: { weekdays: readonly WeekdayStat[] }): ReactElement {
  const { formatWeekday } = useDateFormatter();
  const spokenFigures = weekdays.map(
    ({ weekday, avg }) =>
      `${formatWeekday(weekday, 'weekdayLong')} ${avg === null ? 'too few entries' : formatAverage(avg)}`,
  );

  return (
    <Section title="By weekday">
      {weekdays.every(({ avg }) => avg === null) ? (
        <InfoCard icon="calendar-clear-outline" message={MISSING_FIGURE_MESSAGE} />
      ) : (
        <Card className="gap-3 px-2.5 py-4">
          <AccessibleGroup
            label={`Average by weekday: ${spokenFigures.join(', ')}.`}
            className="flex-row items-end"
          >
            {weekdays.map((stat) => (
              <WeekdayBar key={stat.weekday} {...stat} />
            ))}
          </AccessibleGroup>
          {weekdays.some(({ avg }) => avg === null) && (
            <AppText variant="caption" color="textMuted" className="text-center">
              {MISSING_FIGURE_MESSAGE}
            </AppText>
          )}
        </Card>
      )}
    </Section>
  );
}
