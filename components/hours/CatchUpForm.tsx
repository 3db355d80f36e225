import { type ReactNode, useReducer } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { FormScreen } from '@/components/common/form/FormScreen';
import { MultiChoiceField } from '@/components/common/form/MultiChoiceField';
import { useShowToast } from '@/context/ToastContext';
import { WEEKDAYS } from '@/domain/calendar';
import type { JobLog } from '@/domain/records/jobLog';
import type { ShiftContent } from '@/domain/records/shift';
import { listCatchUpDays, listIncludedDates, suggestCatchUpRange } from '@/domain/shifts/catchUp';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteRecords, saveRecords } from '@/store/records/recordThunks';
import { toggleItem } from '@/utils/toggleItem';
import { CatchUpCalendar } from './CatchUpCalendar';
import { createCatchUpFormSchema } from './catchUpFormSchema';
import { DateRangeFields } from './DateRangeFields';
import { toShiftTimeValues } from './shiftFormSchema';
import { ShiftTimeFields } from './ShiftTimeFields';
import { useCloseLogForm } from './useCloseLogForm';

export function CatchUpForm({ log }: { log: JobLog }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useToday();
  const closeForm = useCloseLogForm(log.workplace.id);
  const undo = useAsyncAction((ids: string[]) => dispatch(deleteRecords('shifts', ids)));
  const [excludedDates, toggleExcludedDate] = useReducer(toggleItem<string>, []);

  const form = useZodForm(createCatchUpFormSchema(log, excludedDates, today, t), {
    weekdays: [],
    ...toShiftTimeValues(log.shifts.at(-1)),
    ...suggestCatchUpRange(log, today),
  });
  const { control } = form;
  const [weekdays, start, end, from, to] = useWatch({
    control,
    name: ['weekdays', 'start', 'end', 'from', 'to'],
  });
  const days = listCatchUpDays({ weekdays, start, end, from, to }, log);
  const shiftCount = listIncludedDates(days, excludedDates).length;
  const describeShifts = (count: number): string => t('common.shifts', { count });

  async function saveShifts(contents: ShiftContent[]): Promise<void> {
    const shifts = await dispatch(saveRecords('shifts', contents));
    showToast({
      message: t('hours.catchUp.saved', { shifts: describeShifts(shifts.length) }),
      action: { label: t('common.undo'), onPress: () => undo.run(shifts.map(({ id }) => id)) },
    });
    closeForm(shifts.at(-1)?.date);
  }

  return (
    <FormScreen
      title={t('hours.catchUp.title')}
      form={form}
      onSubmit={saveShifts}
      submitLabel={
        shiftCount > 0
          ? t('hours.catchUp.submit', { shifts: describeShifts(shiftCount) })
          : undefined
      }
    >
      <AppText color="mutedText">{t('hours.catchUp.intro')}</AppText>
      <MultiChoiceField
        control={control}
        name="weekdays"
        label={t('hours.catchUp.weekdays')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <ShiftTimeFields control={control} />
      <DateRangeFields
        control={control}
        labels={{ from: t('hours.catchUp.from'), to: t('hours.catchUp.to') }}
      />
      {days.length > 0 && (
        <CatchUpCalendar
          days={days}
          excludedDates={excludedDates}
          onToggleDate={toggleExcludedDate}
        />
      )}
    </FormScreen>
  );
}
