import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardHeader } from '@/components/common/CardHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useFormatter } from '@/hooks/useFormatter';
import { selectLastSyncedAt, selectSyncError, selectSyncStatus } from '@/store/sync/syncSelectors';
import { syncNow } from '@/store/sync/syncThunks';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export function BackupStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const describeError = useDescribeError();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const error = useAppSelector(selectSyncError);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const sync = useAsyncAction(() => dispatch(syncNow()));
  const subtitle =
    lastSyncedAt === null
      ? undefined
      : t('backup.lastSyncedAt', { time: formatTimestamp(new Date(lastSyncedAt).toISOString()) });

  return (
    <Card>
      <CardHeader
        isProminent
        icon={SYNC_STATUS_ICONS[status]}
        title={t(`backup.statuses.${status}`)}
        subtitle={subtitle}
      />
      <AppText color="mutedText">{t('backup.explanation')}</AppText>
      {error && <Banner tone="warning" message={describeError(error)} />}
      <Button
        variant="secondary"
        label={t('backup.syncNow')}
        icon="refresh"
        isPending={sync.isPending}
        onPress={sync.run}
      />
    </Card>
  );
}
