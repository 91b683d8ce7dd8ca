import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MOOD_NAMES, MOODS, type Mood } from '@/domain/mood';
import { usePalette } from '@/theme/ColorSchemeContext';
import { durations } from '@/theme/tokens';

import { getMoodColorName } from './moodColors';
import { MoodFace } from './MoodFace';
import { AppText } from './ui/AppText';
import { Card } from './ui/Card';
import { playHaptic } from './ui/haptics';
import { Touchable } from './ui/Touchable';

const FACE_WIDTH_RATIO = 0.138;
const MAX_FACE_SIZE = 64;
const SELECTION_SPRING = { duration: durations.medium, dampingRatio: 1 };

const FACE_STATES = {
  idle: { scale: 1, opacity: 1 },
  selected: { scale: 1.1, opacity: 1 },
  unselected: { scale: 0.9, opacity: 0.5 },
};

interface MoodOptionProps {
  mood: Mood;
  state: keyof typeof FACE_STATES;
  onPress: () => void;
}

function MoodOption({ mood, state, onPress }: MoodOptionProps): ReactElement {
  const ringColor = usePalette()[getMoodColorName(mood)];
  const size = Math.min(MAX_FACE_SIZE, Math.round(useSafeAreaFrame().width * FACE_WIDTH_RATIO));
  const isSelected = state === 'selected';
  const { scale, opacity } = FACE_STATES[state];

  const faceStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: durations.medium }),
    transform: [{ scale: withSpring(scale, SELECTION_SPRING) }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: durations.short }),
  }));

  return (
    <Touchable
      role="radio"
      label={MOOD_NAMES[mood]}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-3 pb-5 pt-7"
    >
      <Animated.View style={faceStyle}>
        <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
          <View
            className="absolute -inset-[5px] rounded-full border-2"
            style={{ borderColor: ringColor }}
          />
        </Animated.View>
        <MoodFace mood={mood} size={size} />
      </Animated.View>
      <AppText variant="dense" isStrong={isSelected} color={isSelected ? 'text' : 'textMuted'}>
        {MOOD_NAMES[mood]}
      </AppText>
    </Touchable>
  );
}

interface MoodPickerProps {
  label: string;
  selectedMood: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ label, selectedMood, onChange }: MoodPickerProps): ReactElement {
  const otherFacesState = selectedMood === null ? 'idle' : 'unselected';

  return (
    <Card collapsable={false} role="radiogroup" aria-label={label} className="flex-row px-2.5">
      {MOODS.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          state={mood === selectedMood ? 'selected' : otherFacesState}
          onPress={() => {
            playHaptic('selection');
            onChange(mood);
          }}
        />
      ))}
    </Card>
  );
}
