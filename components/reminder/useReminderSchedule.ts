import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { isPayExpected } from '@/domain/alerts/monthCheckDue';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { selectUser } from '@/store/session/sessionSlice';

const REMINDER_TIME = { dayOfMonth: 10, hour: 17 };

/** Keeps the phone's scheduled notification in step with `isOn`, the jobs and the language. */
export function useReminderSchedule(isOn: boolean | undefined): void {
  const { t } = useTranslation();
  const { reminders, crashReporter } = useServices();
  const store = useAppStore();
  const today = useToday();
  const hasPayToCheck = useAppSelector((state) =>
    selectJobLogs(state).some((log) => isPayExpected(log, today)),
  );
  const shouldSchedule = isOn && hasPayToCheck;

  useEffect(() => {
    if (shouldSchedule === undefined) {
      return;
    }
    // The text shows on a lock screen, so it names no employer and no amount.
    const update = shouldSchedule
      ? reminders.scheduleReminder({
          ...REMINDER_TIME,
          title: t('home.reminder.title'),
          body: t('home.reminder.body'),
          channelName: t('home.reminder.setting'),
        })
      : reminders.cancelReminder();
    update.catch(crashReporter.reportError);
  }, [shouldSchedule, reminders, crashReporter, t]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the reminder must stay.
      if (!selectUser(store.getState())) {
        reminders.cancelReminder().catch(crashReporter.reportError);
      }
    },
    [store, reminders, crashReporter],
  );
}
