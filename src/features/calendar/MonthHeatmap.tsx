import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { MoodFace } from '@/components/MoodFace';
import { AccessibleGroup } from '@/components/ui/AccessibleGroup';
import { AppText } from '@/components/ui/AppText';
import type { DateKey } from '@/domain/dateKey';
import { findEntry, getEntriesInMonth } from '@/domain/entries';
import type { Entry } from '@/domain/journal';
import { buildMonthGrid, getFirstDate, listWeekdays, type MonthKey } from '@/domain/month';
import { MOODS } from '@/domain/mood';
import {
  describeMoodCounts,
  summarizeMoods,
  type MoodCounts,
} from '@/domain/statistics/moodSummary';
import { useDateFormatter, useFirstWeekday, useToday } from '@/state/dateContext';

import { DayCell } from './DayCell';

function MoodCountsRow({
  month,
  moodCounts,
}: {
  month: MonthKey;
  moodCounts: MoodCounts;
}): ReactElement {
  const { formatDate } = useDateFormatter();

  return (
    <AccessibleGroup
      label={`${formatDate(getFirstDate(month), 'monthYear')}: ${describeMoodCounts(moodCounts)}`}
      className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-3"
    >
      {MOODS.map((mood) => (
        <View key={mood} className="flex-row items-center gap-1.5">
          <MoodFace mood={mood} size={18} />
          <AppText variant="caption" color="textMuted">
            {moodCounts[mood]}
          </AppText>
        </View>
      ))}
    </AccessibleGroup>
  );
}

interface MonthHeatmapProps {
  month: MonthKey;
  entries: readonly Entry[];
}

export function MonthHeatmap({ month, entries }: MonthHeatmapProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const { formatWeekday } = useDateFormatter();
  const monthEntries = getEntriesInMonth(entries, month);
  const openDay = useCallback(
    (date: DateKey) => navigation.navigate('DayEditor', { date }),
    [navigation],
  );

  return (
    <>
      <View aria-hidden className="flex-row py-1.5">
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText key={weekday} variant="dense" color="textMuted" className="flex-1 text-center">
            {formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} className="flex-1" />
            ) : (
              <DayCell
                key={date}
                date={date}
                today={today}
                mood={findEntry(monthEntries, date)?.mood}
                onPress={openDay}
              />
            ),
          )}
        </View>
      ))}
      {monthEntries.length > 0 && (
        <MoodCountsRow month={month} moodCounts={summarizeMoods(monthEntries).moodCounts} />
      )}
    </>
  );
}
