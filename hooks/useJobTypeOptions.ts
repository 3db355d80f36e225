import { useTranslation } from 'react-i18next';
import { JOB_TYPES, type JobType } from '@/domain/records/fields';

export function useJobTypeOptions(): { value: JobType; label: string }[] {
  const { t } = useTranslation();
  return JOB_TYPES.map((value) => ({ value, label: t(`common.jobTypes.${value}`) }));
}
