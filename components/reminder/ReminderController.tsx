import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import {
  selectHasAskedReminderPermission,
  selectIsReminderEnabled,
} from '@/store/settings/userSettings';
import { selectPendingChanges } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';
import { useReminderSchedule } from './useReminderSchedule';
import { useReminderSetting } from './useReminderSetting';
import { useReminderTaps } from './useReminderTaps';

/** Every shift saved on this phone passes through the sync queue, and a downloaded one does not. */
function selectShouldAskPermission(state: RootState): boolean {
  return (
    selectIsReminderEnabled(state) &&
    !selectHasAskedReminderPermission(state) &&
    selectPendingChanges(state).some(({ kind, record }) => kind === 'shifts' && !record.deleted)
  );
}

/** Runs the monthly reminder for the signed-in teen. Mount it once, inside a stack screen. */
export function ReminderController(): null {
  const { isOn, turnOn } = useReminderSetting();
  const shouldAskPermission = useAppSelector(selectShouldAskPermission);
  const askPermission = useEffectEvent(useAsyncAction(turnOn).run);

  useEffect(() => {
    if (shouldAskPermission) {
      void askPermission();
    }
  }, [shouldAskPermission]);
  useReminderSchedule(isOn);
  useReminderTaps();
  return null;
}
