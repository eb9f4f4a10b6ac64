import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

function playFeedback(type: NotificationFeedbackType): void {
  notificationAsync(type).catch((error: unknown) => console.warn(`Haptic feedback of type ${type} failed`, error));
}

export const deviceHaptics: Haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalError: () => playFeedback(NotificationFeedbackType.Error),
};
