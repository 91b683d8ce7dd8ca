import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MoodDistributionBar } from '@/components/MoodDistributionBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/headers';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { clampMonth, getCalendarBounds } from '@/domain/calendarBounds';
import { getEntriesBetween, getEntriesInMonth } from '@/domain/entries';
import type { Entry } from '@/domain/journal';
import { getFirstDate, getYear, listMonthsOfYear, type MonthKey } from '@/domain/month';
import { summarizeMoods, type MoodSummary } from '@/domain/statistics/moodSummary';
import { formatAverage } from '@/domain/statistics/rounding';
import { formatEntryCount } from '@/domain/text';
import { useDateFormatter, useToday } from '@/state/dateContext';
import { useJournal } from '@/state/journalContext';

import { MiniHeatmap } from './MiniHeatmap';
import { PeriodPager } from './PeriodPager';

function describeSummary({ count, avg }: MoodSummary): string {
  return avg === null ? 'no entries' : `${formatEntryCount(count)}, average ${formatAverage(avg)}`;
}

interface MonthTileProps {
  month: MonthKey;
  entries: readonly Entry[];
  isDisabled: boolean;
  onPress: () => void;
}

function MonthTile({ month, entries, isDisabled, onPress }: MonthTileProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const monthEntries = getEntriesInMonth(entries, month);
  const summary = summarizeMoods(monthEntries);

  return (
    <Touchable
      label={`${formatDate(getFirstDate(month), 'monthYear')}, ${describeSummary(summary)}`}
      disabled={isDisabled}
      onPress={onPress}
      className="w-1/3 gap-1.5 px-1.5 pb-1 pt-2.5"
    >
      <View className="flex-row justify-between px-px">
        <AppText
          variant="dense"
          isStrong
          color={isDisabled ? 'textMuted' : 'text'}
          numberOfLines={1}
          className="shrink"
        >
          {formatDate(getFirstDate(month), 'monthShort')}
        </AppText>
        {summary.avg !== null && (
          <AppText variant="dense" color="textMuted">
            {formatAverage(summary.avg)}
          </AppText>
        )}
      </View>
      <MiniHeatmap month={month} monthEntries={monthEntries} />
    </Touchable>
  );
}

export function YearScreen({ route }: StaticScreenProps<{ year: number }>): ReactElement {
  const navigation = useNavigation();
  const entries = useJournal((journal) => journal.entries);
  const bounds = getCalendarBounds(entries, useToday());
  const [year, setYear] = useState(route.params.year);
  const summary = summarizeMoods(getEntriesBetween(entries, `${year}-01-01`, `${year}-12-31`));

  function openMonth(month: MonthKey): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { month } }, { pop: true });
  }

  return (
    <Screen>
      <BackHeader title="Your year" />
      <ScrollContent>
        <View className="gap-3">
          <PeriodPager
            unit="year"
            title={String(year)}
            hasPrevious={year > getYear(bounds.firstMonth)}
            hasNext={year < getYear(bounds.lastMonth)}
            onStep={(step) => setYear(year + step)}
          >
            <View className="flex-row flex-wrap">
              {listMonthsOfYear(year).map((month, monthIndex) => (
                <MonthTile
                  key={monthIndex}
                  month={month}
                  entries={entries}
                  isDisabled={clampMonth(month, bounds) !== month}
                  onPress={() => openMonth(month)}
                />
              ))}
            </View>
          </PeriodPager>
          <Card className="p-4">
            {summary.count > 0 ? (
              <MoodDistributionBar caption={describeSummary(summary)} summary={summary} />
            ) : (
              <AppText
                color="textMuted"
                className="text-center"
              >{`No entries in ${year}.`}</AppText>
            )}
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  );
}
