import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { collectUserData } from '@/store/api/collectUserData';

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useToday();

  const download = useAsyncAction(async () => {
    const userData = await dispatch(collectUserData());
    await shareSheet.shareFile({
      fileName: `shiftworth-data-${today}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(userData, null, 2),
    });
    if (userData.helpRequests === null) {
      showToast({ message: t('evidence.download.partial'), tone: 'info' });
    }
  });

  return (
    <ListRow
      icon={{ name: 'download-outline', color: 'green' }}
      title={t('evidence.download.title')}
      subtitle={t('evidence.download.summary')}
      onPress={download.run}
    />
  );
}
