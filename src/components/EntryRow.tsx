import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DateFormatter } from '@/domain/dateFormat';
import { shiftDate, type DateKey } from '@/domain/dateKey';
import type { Entry, Tag } from '@/domain/journal';
import { getYear } from '@/domain/month';
import { MOOD_NAMES } from '@/domain/mood';
import { useDateFormatter, useToday } from '@/state/dateContext';

import { MoodFace } from './MoodFace';
import { AppText } from './ui/AppText';
import { Badge } from './ui/Badge';
import { Touchable } from './ui/Touchable';

const VISIBLE_TAG_COUNT = 3;

function formatRelativeDate(date: DateKey, today: DateKey, formatter: DateFormatter): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatter.formatDate(
    date,
    getYear(date) === getYear(today) ? 'weekdayMonthDay' : 'medium',
  );
}

interface EntryRowProps {
  entry: Entry;
  /** Every tag of the journal, in display order. */
  sortedTags: readonly Tag[];
}

export const EntryRow = memo(function EntryRow({ entry, sortedTags }: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const dateText = formatRelativeDate(entry.date, today, useDateFormatter());
  const tagNames = sortedTags.filter((tag) => entry.tagIds.includes(tag.id)).map((tag) => tag.name);
  const hiddenTagCount = tagNames.length - VISIBLE_TAG_COUNT;
  const spokenParts = [`${dateText}, ${MOOD_NAMES[entry.mood]}`, entry.note, tagNames.join(', ')];

  return (
    <Touchable
      label={spokenParts.filter((part) => part !== '').join('. ')}
      disabled={entry.date > today}
      onPress={() => navigation.navigate('DayEditor', { date: entry.date })}
      className="mb-2 flex-row gap-3.5 rounded-row border border-border bg-surface p-3.5"
    >
      <MoodFace mood={entry.mood} size={42} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText isStrong className="shrink">
            {dateText}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {MOOD_NAMES[entry.mood]}
          </AppText>
        </View>
        {entry.note !== '' && (
          <AppText variant="label" color="textMuted" numberOfLines={2}>
            {entry.note}
          </AppText>
        )}
        {tagNames.length > 0 && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {tagNames.slice(0, VISIBLE_TAG_COUNT).map((name, index) => (
              <Badge key={index} text={name} />
            ))}
            {hiddenTagCount > 0 && <Badge text={`+${hiddenTagCount}`} />}
          </View>
        )}
      </View>
    </Touchable>
  );
});
