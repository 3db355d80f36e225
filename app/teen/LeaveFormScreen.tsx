import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { LeaveForm } from '@/components/hours/LeaveForm';
import type { ScreenProps } from '@/constants/routes';
import { useRetainedJobLog } from '@/hooks/useRetainedJobLog';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>): ReactNode {
  const { workplaceId, leaveId, date } = route.params;
  const { t } = useTranslation();
  const { log, initialLog } = useRetainedJobLog(workplaceId);
  const leave = initialLog?.leaves.find(({ id }) => id === leaveId);
  if (!log || (leaveId && !leave)) {
    return <MissingRecordScreen title={t('hours.leave.edit')} />;
  }
  return <LeaveForm log={log} leave={leave} initialDate={date} />;
}
