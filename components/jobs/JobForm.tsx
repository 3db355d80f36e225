import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { FormScreen } from '@/components/common/form/FormScreen';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { VacationTakenField } from '@/components/pay/VacationTakenField';
import { useShowToast } from '@/context/ToastContext';
import { findRateTable } from '@/domain/rateTables/lookup';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useJobTypeOptions } from '@/hooks/useJobTypeOptions';
import { useZodForm } from '@/hooks/useZodForm';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { saveRecord } from '@/store/records/recordThunks';
import { createJobFormSchema, getJobFormDefaults, type JobDetails } from './jobFormSchema';
import { RemoveJobButton } from './RemoveJobButton';
import { RestDayFields } from './RestDayFields';
import { TermHistoryField } from './TermHistoryField';
import { TermsFields } from './TermsFields';
import { useJobRemoval } from './useJobRemoval';

interface JobFormProps {
  title: string;
  /** Undefined for a new job. */
  log: JobLog | undefined;
  onSaved: (workplaceId: string) => void;
  onRemoved: () => void;
}

export function JobForm({ title, log, onSaved, onRemoved }: JobFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useToday();
  const jobTypeOptions = useJobTypeOptions();
  const removal = useJobRemoval(onRemoved);
  const standardRestWindow = findRateTable(useAppSelector(selectRateTables), today)?.restWindow;

  const workplace = log?.workplace;
  const form = useZodForm(
    createJobFormSchema(today, t),
    getJobFormDefaults(workplace, today, standardRestWindow),
  );
  const { control } = form;
  const [startDate, vacationTakenBefore] = useWatch({
    control,
    name: ['startDate', 'vacationTakenBefore'],
  });
  const isOlderThanLog = startDate < (log?.shifts.at(0)?.date ?? today);
  const hasTakenVacation = Boolean(vacationTakenBefore || workplace?.vacationTakenBefore);

  async function saveJob(details: JobDetails): Promise<void> {
    const content = { ...details, adId: workplace?.adId, status: 'active' as const };
    const { id } = await dispatch(saveRecord('workplaces', content, workplace?.id));
    showToast({ message: t('jobs.saved') });
    onSaved(id);
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveJob} isClosing={removal.isPending}>
      <TextField
        control={control}
        name="employer"
        label={t('jobs.fields.employer')}
        placeholder={t('jobs.fields.employerPlaceholder')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="type"
        label={t('jobs.fields.type')}
        icon="briefcase-outline"
        options={jobTypeOptions}
      />
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('jobs.fields.startDate')}
        hint={t('jobs.fields.startDateHint')}
      />
      <TermsFields control={control} />
      <TermHistoryField form={form} />
      {(isOlderThanLog || hasTakenVacation) && (
        <VacationTakenField control={control} name="vacationTakenBefore" />
      )}
      <RestDayFields control={control} standardWeekday={standardRestWindow?.weekday} />
      {log?.workplace.status === 'active' && <RemoveJobButton log={log} onConfirm={removal.run} />}
    </FormScreen>
  );
}
