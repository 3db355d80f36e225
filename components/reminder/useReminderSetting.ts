import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  selectHasAskedReminderPermission,
  selectIsReminderEnabled,
  updateUserSettings,
} from '@/store/settings/userSettings';

interface ReminderSetting {
  /** Enabled by the user and permitted by the phone. Undefined until the permission is read. */
  isOn: boolean | undefined;
  /** Prompts for permission if needed. Resolves to false when it is refused. */
  turnOn: () => Promise<boolean>;
  turnOff: () => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const { reminders, foreground, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsReminderEnabled);
  const hasAsked = useAppSelector(selectHasAskedReminderPermission);
  const [hasPermission, setHasPermission] = useState<boolean>();

  // The permission changes in the phone's settings, or with a prompt, which also changes
  // `isEnabled` or `hasAsked`.
  useEffect(() => {
    function readPermission(): void {
      reminders.hasPermission().then(setHasPermission, crashReporter.reportError);
    }
    readPermission();
    return foreground.subscribe(readPermission);
  }, [reminders, foreground, crashReporter, isEnabled, hasAsked]);

  async function turnOn(): Promise<boolean> {
    const isGranted = await reminders.requestPermission();
    await dispatch(
      updateUserSettings({ isReminderEnabled: isGranted, hasAskedReminderPermission: true }),
    );
    return isGranted;
  }

  return {
    isOn: isEnabled && hasPermission,
    turnOn,
    turnOff: () => dispatch(updateUserSettings({ isReminderEnabled: false })),
  };
}
