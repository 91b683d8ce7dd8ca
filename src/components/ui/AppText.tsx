import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, type TextVariant } from '@/theme/tokens';

const VARIANT_CLASSES: Record<TextVariant, { size: string; font: string }> = {
  metric: { size: 'text-metric', font: 'font-display' },
  title: { size: 'text-title', font: 'font-display' },
  subtitle: { size: 'text-subtitle', font: 'font-display' },
  heading: { size: 'text-heading', font: 'font-display' },
  body: { size: 'text-body', font: 'font-regular' },
  label: { size: 'text-label', font: 'font-regular' },
  caption: { size: 'text-caption', font: 'font-regular' },
  eyebrow: { size: 'text-eyebrow uppercase tracking-[1px]', font: 'font-strong' },
  dense: { size: 'text-dense', font: 'font-regular' },
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  danger: 'text-danger',
  background: 'text-background',
  onMood: 'text-onMood',
  onMood5: 'text-onMood5',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isStrong?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isStrong = false,
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  const { size, font } = VARIANT_CLASSES[variant];
  return (
    <Text
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      className={`min-w-0 ${size} ${isStrong ? 'font-strong' : font} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
