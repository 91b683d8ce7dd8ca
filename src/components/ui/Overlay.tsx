import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TransitionGuard } from './TransitionGuard';

export interface OverlayProps {
  title: string;
  isOpen: boolean;
  /** Called by Android's Back, the backdrop and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once the overlay has left the screen. iOS cannot dismiss two modals at the same time. */
  onClosed?: () => void;
  onShow?: () => void;
}

/** `Modal` unmounts its children when it has closed. Its own `onDismiss` is not called on Android. */
function ClosedListener({ onClosed }: Pick<OverlayProps, 'onClosed'>): null {
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => () => notifyClosed(), []);

  return null;
}

/** Fills its parent and takes the taps that miss the sheet or dialog in front of it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onPress} />;
}

/** What sheets and dialogs share. `Modal` moves screen reader focus in, and back on closing. */
export function Overlay({
  title,
  isOpen,
  onClose,
  onClosed,
  onShow,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  // A `KeyboardAvoidingView` does not notice a keyboard that was open before it mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <ClosedListener onClosed={onClosed} />
      {/* A modal is a separate native window, with its own insets and gesture root. */}
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <View
            className={`flex-1 bg-scrim ${isOpen ? '' : 'pointer-events-none'}`}
            collapsable={false}
            onAccessibilityEscape={onClose}
          >
            <KeyboardAvoidingView behavior="padding" className="flex-1">
              {children}
            </KeyboardAvoidingView>
            <TransitionGuard />
          </View>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
