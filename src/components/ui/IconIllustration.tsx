import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

export function IconIllustration({ icon, tone = 'primary' }: IconIllustrationProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="rounded-full border border-border p-2">
      <View
        className={`h-[72px] w-[72px] items-center justify-center rounded-full ${backgroundClass}`}
      >
        <Icon name={icon} size={32} color={color} />
      </View>
    </View>
  );
}
