import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** A short remark at the end of the line, such as a count. */
  detail?: string;
  variant?: 'heading' | 'label';
}

export function SectionHeading({
  title,
  detail,
  variant = 'heading',
}: SectionHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
      <AppText role="heading" variant={variant} isStrong={variant === 'label'} className="shrink">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactElement {
  return (
    <View className="gap-2.5">
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}
