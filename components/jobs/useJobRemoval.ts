import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { removeJob } from '@/store/records/recordThunks';

export function useJobRemoval(onRemoved?: () => void): AsyncAction<[workplaceId: string]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useAsyncAction(async (workplaceId) => {
    await dispatch(removeJob(workplaceId));
    showToast({ message: t('jobs.remove.done') });
    onRemoved?.();
  });
}
