import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useContentPadding } from './useContentPadding';

interface TitleHeaderProps {
  eyebrow: string;
  title: string;
  variant?: 'title' | 'subtitle';
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function TitleHeader({
  eyebrow,
  title,
  variant = 'title',
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pl-1 pt-4">
      <View className="flex-1 gap-1">
        <AppText variant="eyebrow" color="primary">
          {eyebrow}
        </AppText>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** The fixed header of a pushed screen. */
export function BackHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const { paddingHorizontal } = useContentPadding();

  return (
    <View className="flex-row items-center gap-3 py-3" style={{ paddingHorizontal }}>
      <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="subtitle" className="flex-1">
        {title}
      </AppText>
    </View>
  );
}
