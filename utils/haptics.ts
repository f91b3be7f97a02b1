import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A device without a motor rejects, and that is no fault. */
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: (): void => play(notificationAsync(NotificationFeedbackType.Warning)),
  error: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
  selection: (): void => play(selectionAsync()),
};
