import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticIntent } from '../interfaces/system';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(intent: HapticIntent): void {
  const feedback =
    intent === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[intent]);
  // A phone without a vibration motor must not fail the action that the feedback accompanies.
  feedback.catch(() => undefined);
}
