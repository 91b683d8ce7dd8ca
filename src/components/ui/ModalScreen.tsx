import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaFrame } from 'react-native-safe-area-context';

import { Screen } from './Screen';

/** The root of a `presentation: 'modal'` route: a sheet on iOS, a full screen on Android. */
export function ModalScreen({ children }: PropsWithChildren): ReactElement {
  const windowHeight = useSafeAreaFrame().height;
  const [modalHeight, setModalHeight] = useState(windowHeight);

  return (
    // A sheet has its own insets, and starts below the top of the window.
    <SafeAreaProvider onLayout={(event) => setModalHeight(event.nativeEvent.layout.height)}>
      <Screen>
        {Platform.OS === 'ios' && (
          <View className="mt-2 h-[5px] w-9 self-center rounded-full bg-border" />
        )}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={windowHeight - modalHeight}
          className="flex-1"
        >
          {children}
        </KeyboardAvoidingView>
      </Screen>
    </SafeAreaProvider>
  );
}
