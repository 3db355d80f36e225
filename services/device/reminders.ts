import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderScheduler } from './types';

/** Identifies both the scheduled notification and its Android channel. */
const REMINDER_ID = 'monthly-pay-check';

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

    async scheduleReminder({ dayOfMonth, hour, title, body, channelName }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(REMINDER_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      // Scheduling with an identifier that is in use replaces that notification.
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.MONTHLY,
          channelId: REMINDER_ID,
          day: dayOfMonth,
          hour,
          minute: 0,
        },
      });
    },

    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        // The native module keeps the last response, which the next subscriber would see again.
        Notifications.clearLastNotificationResponse();
        listener();
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
