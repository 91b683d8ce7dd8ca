import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getMoodColorName } from '@/components/moodColors';
import { usePalette } from '@/theme/ColorSchemeContext';
import { durations, headerCircleOpacity } from '@/theme/tokens';

import type { DraftStore } from './draftStore';

/** The soft circle behind Today's header, tinted by the chosen face. */
export function HeaderCircle({ draftStore }: { draftStore: DraftStore }): ReactElement {
  const mood = useStore(draftStore, (state) => state.draft.mood);
  const color = usePalette()[mood === null ? 'primary' : getMoodColorName(mood)];
  const opacity = mood === null ? headerCircleOpacity.idle : headerCircleOpacity.tinted;
  const radius = useSafeAreaFrame().width * 0.43;

  const tintStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: durations.long }),
    opacity: withTiming(opacity, { duration: durations.long }),
  }));

  return (
    <View className="absolute inset-0 overflow-hidden">
      <Animated.View
        style={[
          {
            position: 'absolute',
            top: -0.7 * radius,
            right: -0.6 * radius,
            width: 2 * radius,
            height: 2 * radius,
            borderRadius: radius,
          },
          tintStyle,
        ]}
      />
    </View>
  );
}
