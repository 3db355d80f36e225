import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ShiftAlertList } from '@/components/alerts/ShiftAlertList';
import { Banner } from '@/components/common/Banner';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { IconButton } from '@/components/common/IconButton';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { listLeavesInRange } from '@/domain/leaves/leavesInRange';
import type { JobLog } from '@/domain/records/jobLog';
import type { Shift, ShiftContent } from '@/domain/records/shift';
import { findShiftRefusal } from '@/domain/shifts/shiftRefusal';
import { findUsualShift } from '@/domain/shifts/usualShift';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useDraftShiftAlerts } from '@/hooks/useRightsAlerts';
import { useZodForm } from '@/hooks/useZodForm';
import { saveRecord } from '@/store/records/recordThunks';
import { describeShiftRefusal } from '@/utils/describeShiftRefusal';
import { PaidTimeBanner } from './PaidTimeBanner';
import { createShiftFormSchema, toShiftTimeValues } from './shiftFormSchema';
import { ShiftTimeFields } from './ShiftTimeFields';
import { useCloseLogForm } from './useCloseLogForm';
import { useDeleteWithUndo } from './useDeleteWithUndo';

interface ShiftFormProps {
  log: JobLog;
  /** Undefined for a new shift. */
  shift: Shift | undefined;
  /** The date of a new shift. Defaults to today. */
  initialDate: string | undefined;
}

export function ShiftForm({ log, shift, initialDate }: ShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const { createUuid, haptics } = useServices();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useToday();
  const closeForm = useCloseLogForm(log.workplace.id);
  const deletion = useDeleteWithUndo(closeForm);
  // Fixed up front, so that the closing form does not treat the saved shift as a second one.
  const [id] = useState(() => shift?.id ?? createUuid());

  const schema = createShiftFormSchema(log.workplace.id, shift);
  const defaultDate = shift?.date ?? initialDate ?? today;
  const form = useZodForm(
    schema.superRefine((content, context) => {
      const refusal = findShiftRefusal({ ...content, id }, log, today);
      if (refusal) {
        context.addIssue({
          code: 'custom',
          path: [refusal.kind === 'overlap' ? 'end' : 'date'],
          message: describeShiftRefusal(refusal, t, formatter),
        });
      }
    }),
    {
      ...toShiftTimeValues(shift ?? findUsualShift(log.shifts, defaultDate)),
      date: defaultDate,
      note: shift?.note ?? '',
    },
  );
  const { control } = form;
  const draft = schema.safeParse(useWatch({ control })).data;
  const alerts = useDraftShiftAlerts(draft && { ...draft, id });
  const storedRefusal = shift && findShiftRefusal(shift, log, today);

  function getDateHint(date: string): string | undefined {
    if (date < log.workplace.startDate) {
      return t('hours.shift.trialHint');
    }
    const isLeaveDay = listLeavesInRange(log.leaves, date, date).length > 0;
    return isLeaveDay ? t('hours.shift.leaveHint') : undefined;
  }

  async function saveShift(content: ShiftContent): Promise<void> {
    await dispatch(saveRecord('shifts', content, id));
    haptics.notifySuccess();
    showToast({ message: t('hours.shift.saved') });
    closeForm(content.date);
  }

  return (
    <FormScreen
      title={t(shift ? 'hours.shift.edit' : 'hours.shift.add')}
      headerAction={
        shift && (
          <IconButton
            icon="trash-outline"
            label={t('hours.shift.delete')}
            isDisabled={log.settlement !== null}
            onPress={() => deletion.run({ kind: 'shifts', record: shift })}
          />
        )
      }
      form={form}
      onSubmit={saveShift}
      isClosing={deletion.isPending}
    >
      {storedRefusal?.kind === 'overlap' && (
        <Banner
          tone="warning"
          title={t('hours.shift.overlapTitle')}
          message={describeShiftRefusal(storedRefusal, t, formatter)}
        />
      )}
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('hours.shift.date')}
        hint={draft && getDateHint(draft.date)}
        maximumDate={today}
      />
      <ShiftTimeFields control={control} />
      {draft && <PaidTimeBanner shift={draft} />}
      <TextField
        control={control}
        name="note"
        label={t('hours.shift.note')}
        placeholder={t('hours.shift.notePlaceholder')}
        icon="create-outline"
      />
      <ShiftAlertList alerts={alerts} />
    </FormScreen>
  );
}
