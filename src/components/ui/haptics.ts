import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A rejection is ignored: a device without a vibrator loses nothing but the feedback. */
export function playHaptic(type: keyof typeof PLAYERS): void {
  PLAYERS[type]().catch(() => undefined);
}
