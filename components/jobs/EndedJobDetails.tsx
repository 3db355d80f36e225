import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { JobCardHeader } from './JobCardHeader';
import { RemoveJobButton } from './RemoveJobButton';
import { useJobRemoval } from './useJobRemoval';

interface EndedJobDetailsProps {
  log: JobLog;
  onRemoved: () => void;
}

/** Replaces the job form while a settlement locks the job's terms. */
export function EndedJobDetails({ log, onRemoved }: EndedJobDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removal = useJobRemoval(onRemoved);
  return (
    <>
      <Card>
        <JobCardHeader workplace={log.workplace} />
      </Card>
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('hours.refusals.jobEnded')}
        onPress={() => navigation.navigate('Settlement', { workplaceId: log.workplace.id })}
      />
      <RemoveJobButton log={log} onConfirm={removal.run} />
    </>
  );
}
