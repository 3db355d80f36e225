import * as Notifications from 'expo-notifications';
import NativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';
import { createReminderScheduler } from '@/services/device/reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER_ID = 'monthly-pay-check';
const reminder = {
  dayOfMonth: 10,
  hour: 17,
  title: 'Did your pay arrive?',
  body: 'Check it.',
  channelName: 'Pay check',
};
const scheduler = createReminderScheduler();
const listener = jest.fn();

function createResponse(identifier: string) {
  return { notification: { request: { identifier } } };
}

test('the native scheduler receives a monthly trigger', async () => {
  await scheduler.scheduleReminder(reminder);
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    REMINDER_ID,
    { title: reminder.title, body: reminder.body },
    { type: 'monthly', channelId: REMINDER_ID, day: 10, hour: 17, minute: 0 },
  );
});

test('only Android gets a notification channel', async () => {
  await scheduler.scheduleReminder(reminder);
  const channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(
    ([, { name }]) => name,
  );
  expect(channelNames).toEqual(Platform.OS === 'android' ? ['Pay check'] : []);
});

test('cancelling names the scheduled reminder', async () => {
  await scheduler.cancelReminder();
  expect(NativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER_ID);
});

test.each([true, false])('a permission request resolves to granted=%s', async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });
  expect(await scheduler.requestPermission()).toBe(granted);
});

test('a tap that launched the app is delivered and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(REMINDER_ID));
  scheduler.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [REMINDER_ID, 1],
  ['another-notification', 0],
])('a tap on %s while the app runs calls the listener %i times', (identifier, expectedCount) => {
  scheduler.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse(identifier));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
