import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupIndicator } from '@/components/backup/BackupIndicator';
import { FloatingAddButton } from '@/components/common/FloatingAddButton';
import { Screen } from '@/components/common/Screen';
import { ScreenList } from '@/components/common/ScreenList';
import { AppliedJobCard } from '@/components/jobs/AppliedJobCard';
import { JobCard } from '@/components/jobs/JobCard';
import { NoJobsState } from '@/components/jobs/NoJobsState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';

const STATUS_ORDER = ['active', 'applied', 'ended'] as const;

export function MyJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const logs = useAppSelector(selectJobLogs);

  return (
    <Screen
      title={t('common.destinations.MyJobs')}
      headerAction={<BackupIndicator />}
      isScrollable={false}
    >
      <ScreenList
        data={STATUS_ORDER.flatMap((status) =>
          logs.filter((log) => log.workplace.status === status),
        )}
        keyExtractor={(log) => log.workplace.id}
        renderItem={({ item: log }) =>
          log.workplace.status === 'applied' ? <AppliedJobCard log={log} /> : <JobCard log={log} />
        }
        ListEmptyComponent={<NoJobsState />}
      />
      {logs.length > 0 && (
        <FloatingAddButton label={t('jobs.add')} onPress={() => navigation.navigate('JobForm')} />
      )}
    </Screen>
  );
}
