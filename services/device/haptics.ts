import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from './types';

export const haptics: Haptics = {
  notifySuccess() {
    // A device without a vibration motor may reject, which must not fail the user's action.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
