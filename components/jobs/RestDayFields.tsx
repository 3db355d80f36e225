import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/common/form/DateTimeField';
import { SelectField } from '@/components/common/form/SelectField';
import { WEEKDAYS } from '@/domain/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import type { JobFormApi } from './jobFormSchema';

interface RestDayFieldsProps extends Pick<JobFormApi, 'control'> {
  /** The rate table's rest day. Undefined when no table covers today. */
  standardWeekday: number | undefined;
}

export function RestDayFields({ control, standardWeekday }: RestDayFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const weekday = useWatch({ control, name: 'restWindow.weekday' });
  const standardLabel =
    standardWeekday === undefined
      ? t('jobs.restDay.standard')
      : t('jobs.restDay.standardDay', { weekday: formatWeekday(standardWeekday) });

  return (
    <>
      <SelectField
        control={control}
        name="restWindow.weekday"
        label={t('jobs.restDay.label')}
        hint={t('jobs.restDay.hint')}
        icon="bed-outline"
        options={[
          { value: null, label: standardLabel },
          ...WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) })),
        ]}
      />
      {weekday !== null && (
        <>
          <DateTimeField
            control={control}
            name="restWindow.eveFrom"
            mode="time"
            label={t('jobs.restDay.eveFrom', { weekday: formatWeekday((weekday + 6) % 7) })}
          />
          <DateTimeField
            control={control}
            name="restWindow.until"
            mode="time"
            label={t('jobs.restDay.until', { weekday: formatWeekday(weekday) })}
          />
        </>
      )}
    </>
  );
}
