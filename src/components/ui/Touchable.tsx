import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** The name that a screen reader speaks. */
  label: string;
  onPress: () => void;
}

/** The base of every control: it has a name, a role and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...pressableProps}
    />
  );
}
