import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { ShiftForm } from '@/components/hours/ShiftForm';
import type { ScreenProps } from '@/constants/routes';
import { useRetainedJobLog } from '@/hooks/useRetainedJobLog';

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>): ReactNode {
  const { workplaceId, shiftId, date } = route.params;
  const { t } = useTranslation();
  const { log, initialLog } = useRetainedJobLog(workplaceId);
  const shift = initialLog?.shifts.find(({ id }) => id === shiftId);
  if (!log || (shiftId && !shift)) {
    return <MissingRecordScreen title={t('hours.shift.edit')} />;
  }
  return <ShiftForm log={log} shift={shift} initialDate={date} />;
}
