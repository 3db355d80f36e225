import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { LostEditNotices } from '@/components/backup/LostEditNotices';
import { PendingChangeCard } from '@/components/backup/PendingChangeCard';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPendingChanges } from '@/store/sync/syncSelectors';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const changes = useAppSelector(selectPendingChanges);
  return (
    <Screen title={t('backup.title')} isScrollable={false}>
      <ScreenList
        data={changes}
        keyExtractor={(change) => change.record.id}
        renderItem={({ item }) => <PendingChangeCard change={item} />}
        ListHeaderComponent={
          <>
            <BackupStatusCard />
            <LostEditNotices />
            {changes.length > 0 && (
              <SectionTitle title={t('backup.pendingTitle', { changeCount: changes.length })} />
            )}
          </>
        }
        ListEmptyComponent={
          <AppText variant="detail" isCentered>
            {t('backup.nothingWaiting')}
          </AppText>
        }
      />
    </Screen>
  );
}
