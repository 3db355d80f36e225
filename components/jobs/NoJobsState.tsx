import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { TextButton } from '@/components/common/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DESTINATION_ICONS } from '@/theme/icons';
import { DownloadGate } from './DownloadGate';

export function NoJobsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DownloadGate>
      <EmptyState
        icon={DESTINATION_ICONS.MyJobs}
        title={t('jobs.empty.title')}
        message={t('jobs.empty.message')}
        action={{
          label: t('jobs.add'),
          icon: 'add',
          onPress: () => navigation.navigate('JobForm'),
        }}
      />
      <TextButton
        label={t('jobs.empty.findJob')}
        onPress={() => navigation.navigate('Drawer', { screen: 'JobBoard' })}
      />
    </DownloadGate>
  );
}
