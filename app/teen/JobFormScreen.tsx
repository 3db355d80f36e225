import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { EndedJobDetails } from '@/components/jobs/EndedJobDetails';
import { JobForm } from '@/components/jobs/JobForm';
import type { ScreenProps } from '@/constants/routes';
import { useRetainedJobLog } from '@/hooks/useRetainedJobLog';

const TITLE_KEYS = { applied: 'jobs.gotJob', active: 'jobs.edit', ended: 'jobs.details' } as const;

export function JobFormScreen({ route, navigation }: ScreenProps<'JobForm'>): ReactNode {
  const { t } = useTranslation();
  const { log, initialLog } = useRetainedJobLog(route.params?.workplaceId);
  const initialStatus = initialLog?.workplace.status;
  const title = t(initialStatus ? TITLE_KEYS[initialStatus] : 'jobs.add');

  function closeForm(workplaceId: string): void {
    if (!initialStatus || initialStatus === 'applied') {
      navigation.replace('Hours', { workplaceId });
    } else {
      navigation.goBack();
    }
  }

  if (route.params && !log) {
    return <MissingRecordScreen title={t('jobs.edit')} />;
  }
  if (log?.settlement) {
    return (
      <Screen title={title}>
        <EndedJobDetails log={log} onRemoved={navigation.popToTop} />
      </Screen>
    );
  }
  return <JobForm title={title} log={log} onSaved={closeForm} onRemoved={navigation.popToTop} />;
}
