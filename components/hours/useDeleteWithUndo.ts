import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastContext';
import type { LogRecord } from '@/domain/jobs/logEntries';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { deleteRecord, restoreRecord } from '@/store/records/recordThunks';

/** Deletes a shift or a leave, then offers Undo in a toast. */
export function useDeleteWithUndo(onDeleted?: () => void): AsyncAction<[LogRecord]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const restoration = useAsyncAction(({ kind, record }: LogRecord) =>
    dispatch(restoreRecord(kind, record)),
  );

  return useAsyncAction(async (target) => {
    await dispatch(deleteRecord(target.kind, target.record.id));
    showToast({
      message: t(target.kind === 'shifts' ? 'hours.shift.deleted' : 'hours.leave.deleted'),
      action: { label: t('common.undo'), onPress: () => restoration.run(target) },
    });
    onDeleted?.();
  });
}
