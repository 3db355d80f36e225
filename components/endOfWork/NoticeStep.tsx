import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '@/components/common/Card';
import { RadioField } from '@/components/common/form/RadioField';
import { VacationTakenField } from '@/components/pay/VacationTakenField';
import type { JobLog } from '@/domain/records/jobLog';
import { type SettlementAnswers, settlementAnswersSchema } from '@/domain/records/settlement';
import { workplaceContentSchema } from '@/domain/records/workplace';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useZodForm } from '@/hooks/useZodForm';
import { saveRecord } from '@/store/records/recordThunks';
import { createNumberInputSchema } from '@/utils/numberInput';
import { WizardStep } from './WizardStep';

const formSchema = z.object({
  noticeGiven: settlementAnswersSchema.shape.noticeGiven,
  vacationTakenBefore: createNumberInputSchema(workplaceContentSchema.shape.vacationTakenBefore, 0),
});

interface NoticeStepProps {
  log: JobLog;
  reason: SettlementAnswers['reason'];
  initialNoticeGiven: boolean | undefined;
  onContinue: (noticeGiven: boolean) => void;
}

export function NoticeStep({
  log,
  reason,
  initialNoticeGiven,
  onContinue,
}: NoticeStepProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { workplace, shifts } = log;
  const isOlderThanLog = shifts.every((shift) => workplace.startDate < shift.date);
  const { control, handleSubmit } = useZodForm(formSchema, {
    noticeGiven: initialNoticeGiven,
    vacationTakenBefore: String(workplace.vacationTakenBefore || ''),
  });

  const submission = useAsyncAction(
    handleSubmit(async ({ noticeGiven, vacationTakenBefore }) => {
      if (vacationTakenBefore !== workplace.vacationTakenBefore) {
        await dispatch(
          saveRecord('workplaces', { ...workplace, vacationTakenBefore }, workplace.id),
        );
      }
      onContinue(noticeGiven);
    }),
  );

  return (
    <WizardStep step="notice" onContinue={submission.run} isPending={submission.isPending}>
      <Card>
        <RadioField
          control={control}
          name="noticeGiven"
          label={t(`settlement.wizard.notice.${reason}.question`)}
          hint={t(`settlement.wizard.notice.${reason}.hint`)}
          options={[
            { value: true, label: t(`settlement.wizard.notice.${reason}.yes`) },
            { value: false, label: t(`settlement.wizard.notice.${reason}.no`) },
          ]}
        />
      </Card>
      {(isOlderThanLog || workplace.vacationTakenBefore > 0) && (
        <VacationTakenField control={control} name="vacationTakenBefore" />
      )}
    </WizardStep>
  );
}
