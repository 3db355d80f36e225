import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AlertGroups } from '@/components/alerts/AlertGroups';
import { BackupIndicator } from '@/components/backup/BackupIndicator';
import { LostEditNotices } from '@/components/backup/LostEditNotices';
import { EstimateNote } from '@/components/common/EstimateNote';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Wordmark } from '@/components/common/Wordmark';
import { HomeJobCard } from '@/components/home/HomeJobCard';
import { MonthCheckCards } from '@/components/home/MonthCheckCards';
import { NoActiveJobCard } from '@/components/home/NoActiveJobCard';
import { QuickActions } from '@/components/home/QuickActions';
import { WeekStrip } from '@/components/home/WeekStrip';
import { DownloadGate } from '@/components/jobs/DownloadGate';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectJobLogs } from '@/store/records/recordsSlice';
import { selectRunningClock } from '@/store/records/runningClocks';
import type { RootState } from '@/store/types';

/** A job that ended while its clock ran keeps its card, so that those hours are not lost. */
function selectCurrentLogs(state: RootState): JobLog[] {
  return selectJobLogs(state).filter(
    ({ workplace }) => workplace.status === 'active' || selectRunningClock(state, workplace.id),
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const logs = useAppSelector(selectCurrentLogs, shallowEqual);
  const hasJob = logs.length > 0;

  return (
    <Screen title={<Wordmark />} headerAction={<BackupIndicator />}>
      <LostEditNotices />
      {logs.map((log) => (
        <HomeJobCard key={log.workplace.id} log={log} />
      ))}
      {!hasJob && (
        <DownloadGate>
          <NoActiveJobCard />
        </DownloadGate>
      )}
      <MonthCheckCards />
      {hasJob && (
        <>
          <SectionTitle title={t('home.week.title')} />
          <WeekStrip />
        </>
      )}
      <AlertGroups />
      <SectionTitle title={t('home.quickActions.title')} />
      <QuickActions />
      {hasJob && <EstimateNote helpParams={{ topic: 'pay' }} />}
    </Screen>
  );
}
