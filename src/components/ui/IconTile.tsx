import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`h-[38px] w-[38px] items-center justify-center rounded-cell ${backgroundClass}`}
    >
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}
