import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { useContentPadding } from './useContentPadding';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <FormScrollView className="gap-5" style={useContentPadding()}>
      {children}
    </FormScrollView>
  );
}

/** Holds a screen's main action below its scrolling content, within thumb reach. */
export function ActionDock({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-2 pt-2" style={useContentPadding()}>
      {children}
    </View>
  );
}
