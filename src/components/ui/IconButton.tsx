import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'filled',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${variant === 'filled' ? 'bg-surfaceMuted' : ''} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
