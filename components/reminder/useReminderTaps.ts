import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { getMonthToCheck, hasShiftInMonth, isMonthCheckDue } from '@/domain/alerts/monthCheckDue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { toLocalDate } from '@/utils/localTime';

/** A tap on the reminder opens last month's payslip, of an unchecked job if there is one. */
export function useReminderTaps(): void {
  const { reminders, clock } = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();

  useEffect(() => {
    function openPayslip(): void {
      // Read at the tap: the app may have been in the background since the month before.
      const month = getMonthToCheck(toLocalDate(clock.getTime()));
      const logs = selectJobLogs(store.getState());
      const dueLog = logs.find((log) => isMonthCheckDue(log, month));
      const workplaceId = (dueLog ?? logs.find((log) => hasShiftInMonth(log, month)))?.workplace.id;
      if (workplaceId) {
        navigation.navigate('Payslip', { workplaceId, month, focusPaidAmount: Boolean(dueLog) });
      }
    }
    return reminders.subscribeToTaps(openPayslip);
  }, [reminders, clock, store, navigation]);
}
