import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { Shift } from '@/domain/records/shift';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { deleteRecord } from '@/store/records/recordThunks';
import { type RunningClock, setRunningClock } from '@/store/records/runningClocks';

/** Returns a function that confirms a saved shift and offers Undo, which restarts `stoppedClock`. */
export function useShiftSavedToast(): (shift: Shift, stoppedClock?: RunningClock) => void {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const undo = useAsyncAction(async (shift: Shift, stoppedClock?: RunningClock) => {
    // The clock is restored first, so that a failure between the two writes loses no hours.
    if (stoppedClock) {
      await dispatch(setRunningClock(shift.workplaceId, stoppedClock));
    }
    await dispatch(deleteRecord('shifts', shift.id));
  });

  return (shift, stoppedClock) => {
    haptics.notifySuccess();
    showToast({
      message: t('home.logging.saved', { times: formatTimeRange(shift.start, shift.end) }),
      action: { label: t('common.undo'), onPress: () => undo.run(shift, stoppedClock) },
    });
  };
}
