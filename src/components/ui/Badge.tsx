import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  text: string;
  tone?: Tone;
  isStrong?: boolean;
}

export function Badge({ text, tone = 'neutral', isStrong = false }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`max-w-full rounded-full px-2.5 py-0.5 ${backgroundClass}`}>
      <AppText
        variant={isStrong ? 'label' : 'caption'}
        color={color}
        isStrong={isStrong}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
}
