import { AccessibilityInfo, Platform, type View } from 'react-native';

let lastPressedView: View | null = null;

export function recordPressedView(view: View | null): void {
  lastPressedView = view;
}

/**
 * Returns a function that moves focus back to the control that was pressed last. TalkBack restores
 * focus by itself when a dialog's window closes; VoiceOver starts again from the top of the screen.
 */
export function captureFocus(): () => void {
  const view = lastPressedView;
  return () => {
    if (Platform.OS === 'ios' && view?.isConnected) {
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    }
  };
}

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
