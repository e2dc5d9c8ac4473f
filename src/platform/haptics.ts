import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device that cannot vibrate loses nothing that the screen does not also show.
const ignore = (): void => undefined;

export function tapFeedback(): void {
  selectionAsync().catch(ignore);
}

export function alertFeedback(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
}
