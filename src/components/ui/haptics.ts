import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const FEEDBACK_BY_TYPE = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A rejection is ignored: a device without a vibrator loses nothing but the feedback. */
export function playHaptic(type: keyof typeof FEEDBACK_BY_TYPE): void {
  FEEDBACK_BY_TYPE[type]().catch(() => undefined);
}
