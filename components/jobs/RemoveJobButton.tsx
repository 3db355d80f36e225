import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextButton } from '@/components/common/TextButton';
import type { JobLog } from '@/domain/records/jobLog';

interface RemoveJobButtonProps {
  log: JobLog;
  onConfirm: (workplaceId: string) => void;
}

export function RemoveJobButton({ log, onConfirm }: RemoveJobButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const shiftCount = log.shifts.length;
  return (
    <>
      <TextButton
        label={t('jobs.remove.action')}
        icon="trash-outline"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('jobs.remove.title', { employer: log.workplace.employer })}
        message={
          shiftCount === 0
            ? t('jobs.remove.noShifts')
            : t('jobs.remove.withShifts', { shifts: t('common.shifts', { count: shiftCount }) })
        }
        confirmLabel={t('jobs.remove.confirm')}
        isDestructive
        onConfirm={() => onConfirm(log.workplace.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
