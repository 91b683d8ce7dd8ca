import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { EntryList } from '@/components/EntryList';
import { FacesIllustration } from '@/components/FacesIllustration';
import { Button } from '@/components/ui/Button';
import { TitleHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/IconButton';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/Section';
import { clampMonth, getCalendarBounds } from '@/domain/calendarBounds';
import type { Entry } from '@/domain/journal';
import { getFirstDate, getMonthKey, getYear, shiftMonth, type MonthKey } from '@/domain/month';
import { formatCount } from '@/domain/text';
import { useDateFormatter, useToday } from '@/state/dateContext';
import { useTabJournal } from '@/state/journalContext';

import { MonthHeatmap } from './MonthHeatmap';
import { PeriodPager } from './PeriodPager';

const RECENT_ENTRY_COUNT = 60;

function EmptyCalendarMessage(): ReactElement {
  const navigation = useNavigation();

  return (
    <MessageView
      illustration={<FacesIllustration />}
      message="No check-ins yet. Start on the Today tab."
    >
      <Button
        label="Go to Today"
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
      <Button
        variant="plain"
        label="Import from another app"
        onPress={() => navigation.navigate('Import')}
      />
    </MessageView>
  );
}

interface CalendarHeaderProps {
  entries: readonly Entry[];
  /** Undefined follows the current month. */
  selectedMonth: MonthKey | undefined;
  onSelectMonth: (month: MonthKey) => void;
}

function CalendarHeader({
  entries,
  selectedMonth,
  onSelectMonth,
}: CalendarHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const bounds = getCalendarBounds(entries, useToday());
  const month = clampMonth(selectedMonth ?? bounds.lastMonth, bounds);
  const hasEntries = entries.length > 0;

  return (
    <View className="gap-4 pb-2.5">
      <TitleHeader
        title="Calendar"
        eyebrow={hasEntries ? formatCount(entries.length, 'check-in') : 'Your month'}
      >
        {hasEntries && (
          <IconButton
            label="Year view"
            icon="apps-outline"
            onPress={() => navigation.navigate('Year', { year: getYear(month) })}
          />
        )}
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      </TitleHeader>
      <PeriodPager
        unit="month"
        title={formatDate(getFirstDate(month), 'monthYear')}
        hasPrevious={month > bounds.firstMonth}
        hasNext={month < bounds.lastMonth}
        onStep={(step) => onSelectMonth(shiftMonth(month, step))}
      >
        <MonthHeatmap month={month} entries={entries} />
      </PeriodPager>
      {hasEntries ? (
        <View className="pt-1.5">
          <SectionHeading title="Recent check-ins" />
        </View>
      ) : (
        <EmptyCalendarMessage />
      )}
    </View>
  );
}

export type CalendarParams = { month?: MonthKey } | undefined;

export function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<{ Calendar: CalendarParams }, 'Calendar'>): ReactElement {
  const { entries, tags } = useTabJournal();
  const recentEntries = useMemo(() => entries.slice(-RECENT_ENTRY_COUNT).reverse(), [entries]);
  const today = useToday();
  const selectedMonth = route.params?.month;
  const isCurrentSelected = selectedMonth !== undefined && selectedMonth >= getMonthKey(today);

  // Without a selection, the calendar moves on when a new month begins.
  useEffect(() => {
    if (isCurrentSelected) navigation.setParams({ month: undefined });
  }, [isCurrentSelected, navigation]);

  return (
    <Screen>
      <EntryList
        entries={recentEntries}
        tags={tags}
        header={
          <CalendarHeader
            entries={entries}
            selectedMonth={selectedMonth}
            onSelectMonth={(month) => navigation.setParams({ month })}
          />
        }
      />
    </Screen>
  );
}
