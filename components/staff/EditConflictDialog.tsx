import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';

export interface EditConflictDialogProps {
  isVisible: boolean;
  onOverwrite: () => void;
  onLoadLatest: () => void;
  /** Called for every answer, before `onOverwrite` or `onLoadLatest`. */
  onClose: () => void;
}

export function EditConflictDialog({
  isVisible,
  onOverwrite,
  onLoadLatest,
  onClose,
}: EditConflictDialogProps): ReactNode {
  const { t } = useTranslation();

  function closeAndRun(resolveConflict: () => void): void {
    onClose();
    resolveConflict();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('staffAds.conflict.title')}
      onClose={onClose}
      footer={<Button label={t('common.discard.cancel')} variant="secondary" onPress={onClose} />}
    >
      <AppText>{t('staffAds.conflict.message')}</AppText>
      <ListCard>
        <ListRow
          icon={{ name: 'cloud-upload-outline', color: 'orange' }}
          title={t('staffAds.conflict.overwrite')}
          subtitle={t('staffAds.conflict.overwriteHint')}
          onPress={() => closeAndRun(onOverwrite)}
        />
        <ListRow
          icon={{ name: 'cloud-download-outline', color: 'blue' }}
          title={t('staffAds.conflict.loadLatest')}
          subtitle={t('staffAds.conflict.loadLatestHint')}
          onPress={() => closeAndRun(onLoadLatest)}
        />
      </ListCard>
    </BottomSheet>
  );
}
