import type { ReminderScheduler } from '@/services/device/types';
import { subscribeToPanel } from './panelMessages';

// The operating system's state is kept in sessionStorage, apart from the app's own storage.
export const REMINDER_KEY = 'scheduledReminder';
export const REMINDER_PERMISSION_KEY = 'reminderPermission';

async function hasPermission(): Promise<boolean> {
  return sessionStorage.getItem(REMINDER_PERMISSION_KEY) === 'granted';
}

export const browserReminderScheduler: ReminderScheduler = {
  hasPermission,

  /** Grants the permission unless it was set to "denied" beforehand. */
  requestPermission() {
    const permission = sessionStorage.getItem(REMINDER_PERMISSION_KEY) ?? 'granted';
    sessionStorage.setItem(REMINDER_PERMISSION_KEY, permission);
    return hasPermission();
  },

  scheduleReminder: async (reminder) =>
    sessionStorage.setItem(REMINDER_KEY, JSON.stringify(reminder)),
  cancelReminder: async () => sessionStorage.removeItem(REMINDER_KEY),

  subscribeToTaps: (listener) =>
    subscribeToPanel((message) => {
      if (message.type === 'tapReminder') listener();
    }),
};
