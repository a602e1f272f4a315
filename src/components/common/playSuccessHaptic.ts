import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A device without a vibration motor rejects, and the action has already succeeded.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
