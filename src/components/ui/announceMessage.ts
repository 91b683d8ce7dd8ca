import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader. iOS has no live regions. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
