import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getMoodColorName, getOnMoodColorName } from '@/components/moodColors';
import { MoodFace } from '@/components/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DateKey } from '@/domain/dateKey';
import { MOOD_NAMES, type Mood } from '@/domain/mood';
import { useDateFormatter } from '@/state/dateContext';
import { usePalette } from '@/theme/ColorSchemeContext';

interface DayCellProps {
  date: DateKey;
  today: DateKey;
  mood: Mood | undefined;
  onPress: (date: DateKey) => void;
}

export const DayCell = memo(function DayCell({
  date,
  today,
  mood,
  onPress,
}: DayCellProps): ReactElement {
  const palette = usePalette();
  const { formatDate } = useDateFormatter();
  const isFuture = date > today;
  const hasOutline = mood === undefined && !isFuture;

  return (
    <Touchable
      label={`${formatDate(date, 'full')}, ${mood ? MOOD_NAMES[mood] : 'no entry'}`}
      accessibilityHint={date === today ? 'Today' : undefined}
      disabled={isFuture}
      onPress={() => onPress(date)}
      className="flex-1"
    >
      <View
        testID={`day-${date}`}
        className={`m-[2.5px] grow items-center justify-center rounded-cell py-1 ${hasOutline ? 'border border-border' : ''} ${isFuture ? 'min-h-7 opacity-50' : 'min-h-11 sm:min-h-16'}`}
        style={mood && { backgroundColor: palette[getMoodColorName(mood)] }}
      >
        <AppText variant="dense" isStrong color={mood ? getOnMoodColorName(mood) : 'textMuted'}>
          {Number(date.slice(-2))}
        </AppText>
        {mood && <MoodFace mood={mood} size={20} variant="glyph" />}
      </View>
      {date === today && (
        <View
          testID="today-ring"
          className="absolute -inset-px rounded-[17px] border-2 border-text"
        />
      )}
    </Touchable>
  );
});
