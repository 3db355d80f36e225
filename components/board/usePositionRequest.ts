import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { updateUserSettings } from '@/store/settings/userSettings';

/** Asks for the phone's position and stores it. A refusal keeps the stored one. */
export function usePositionRequest(): AsyncAction<[]> {
  const { t } = useTranslation();
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return useAsyncAction(async () => {
    const position = await location.requestPosition();
    if (!position) {
      showToast({ message: t('board.location.refused'), tone: 'info' });
      return;
    }
    await dispatch(updateUserSettings({ position }));
    showToast({ message: t('board.location.updated') });
  });
}
