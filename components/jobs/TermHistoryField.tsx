import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from '@/components/common/form/FieldLayout';
import { IconButton } from '@/components/common/IconButton';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { listEditedFields, removeTermChange, type TermHistory } from '@/domain/jobs/termHistory';
import { getTerms, type Terms } from '@/domain/pay/terms';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { type JobFormApi, toTermsInput } from './jobFormSchema';

/** Lists a job's dated pay changes. A removal takes effect when the form is saved. */
export function TermHistoryField({ form }: { form: JobFormApi }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const today = useToday();
  const { field } = useController({ control: form.control, name: 'termHistory' });
  const history = field.value;

  function describeTerms({ hourlyWage, travelPerDay }: Terms): string {
    return t('jobs.terms.summary', {
      wage: formatMoney(hourlyWage),
      travel: formatMoney(travelPerDay),
    });
  }

  function removeChange(currentHistory: TermHistory, changeDate: string): void {
    const nextHistory = removeTermChange(currentHistory, changeDate);
    const nextTerms = getTerms(nextHistory, today);
    field.onChange(nextHistory);
    // The wage and travel inputs show today's terms, which the removal may have changed.
    for (const name of listEditedFields(getTerms(currentHistory, today), nextTerms)) {
      form.setValue(name, toTermsInput(nextTerms)[name]);
    }
  }

  if (!history || history.termChanges.length === 0) {
    return null;
  }
  return (
    <FieldLayout label={t('jobs.terms.history')}>
      <ListCard>
        <ListRow title={t('jobs.terms.fromStart')} subtitle={describeTerms(history)} />
        {history.termChanges.map((change) => (
          <ListRow
            key={change.from}
            title={t('jobs.terms.fromDate', { date: formatDate(change.from) })}
            subtitle={describeTerms(change)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('jobs.terms.remove', { date: formatDate(change.from) })}
                onPress={() => removeChange(history, change.from)}
              />
            }
          />
        ))}
      </ListCard>
    </FieldLayout>
  );
}
