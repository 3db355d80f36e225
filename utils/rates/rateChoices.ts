import type { TFunction } from 'i18next';
import { WEEKDAYS } from '@/domain/calendar';
import { rateTableSchema, WORK_ELIGIBILITIES } from '@/domain/records/rateTable';
import type { Formatter } from '../formatter';
import type { ChoiceKind } from './rateTableLayout';

export function listRateChoices(
  kind: ChoiceKind,
  t: TFunction,
  { formatWeekday }: Formatter,
): { value: string; label: string }[] {
  switch (kind) {
    case 'weekday':
      return WEEKDAYS.map((weekday) => ({
        value: String(weekday),
        label: formatWeekday(weekday),
      }));
    case 'eligibility':
      return WORK_ELIGIBILITIES.map((value) => ({ value, label: t(`rates.choices.${value}`) }));
    case 'dayValueBasis':
      return rateTableSchema.shape.dayValueBasis.options.map((value) => ({
        value,
        label: t(`rates.choices.${value}`),
      }));
  }
}
