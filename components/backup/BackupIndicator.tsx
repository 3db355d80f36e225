import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useAppTheme } from '@/context/AppThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLostEdits, selectSyncStatus } from '@/store/sync/syncSelectors';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export function BackupIndicator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const status = useAppSelector((state) =>
    selectLostEdits(state).length > 0 ? 'refused' : selectSyncStatus(state),
  );
  return (
    <IconButton
      icon={SYNC_STATUS_ICONS[status].name}
      label={`${t('backup.title')}: ${t(`backup.statuses.${status}`)}`}
      color={status === 'refused' ? colors.errorText : undefined}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
