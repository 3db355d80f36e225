import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupIndicator } from '@/components/backup/BackupIndicator';
import { LostEditNotices } from '@/components/backup/LostEditNotices';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Wordmark } from '@/components/common/Wordmark';
import { NoActiveJobCard } from '@/components/home/NoActiveJobCard';
import { QuickActions } from '@/components/home/QuickActions';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={<Wordmark />} headerAction={<BackupIndicator />}>
      <LostEditNotices />
      <NoActiveJobCard hasEndedJob={false} />
      <SectionTitle title={t('home.quickActions.title')} />
      <QuickActions />
    </Screen>
  );
}
