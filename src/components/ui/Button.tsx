import type { ReactElement } from 'react';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonStyle {
  className: string;
  color: TextColor;
}

const VARIANT_STYLES = {
  primary: { className: 'min-h-[54px] bg-primary', color: 'onPrimary' },
  secondary: { className: 'min-h-[54px] bg-primarySoft', color: 'primary' },
  danger: { className: 'min-h-[54px] bg-danger', color: 'onPrimary' },
  plain: { className: 'min-h-12', color: 'primary' },
  plainDanger: { className: 'min-h-12', color: 'danger' },
} satisfies Record<string, ButtonStyle>;

const DISABLED_STYLE: ButtonStyle = {
  className: 'min-h-[54px] bg-surfaceMuted',
  color: 'textMuted',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { className, color } = isDisabled ? DISABLED_STYLE : VARIANT_STYLES[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`flex-row items-center justify-center gap-2 rounded-[27px] px-7 py-2 ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText isStrong color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
