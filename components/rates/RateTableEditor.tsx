import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/form/FormScreen';
import { Column } from '@/components/common/Layout';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { DeleteRowButton } from '@/components/staff/DeleteRowButton';
import { EditConflictDialog } from '@/components/staff/EditConflictDialog';
import { useCachedRowEditor } from '@/components/staff/useCachedRowEditor';
import { findRateTable } from '@/domain/rateTables/lookup';
import { draftNextTable } from '@/domain/rateTables/nextTable';
import type { RateTable, StoredRateTable } from '@/domain/records/rateTable';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useZodForm } from '@/hooks/useZodForm';
import { rateTableRequests } from '@/store/api/cachedRowRequests';
import { selectRateTables } from '@/store/caches/cachesSlice';
import { rateFormSchema, toRateFormValues } from '@/utils/rates/rateTableForm';
import { RATE_SECTIONS } from '@/utils/rates/rateTableLayout';
import { RateSectionCard } from './RateSectionCard';
import { RateTableReview } from './RateTableReview';
import { RetroactiveWarning } from './RetroactiveWarning';

interface RateTableEditorProps {
  title: string;
  /** The table to edit or, when `isNew`, to copy. */
  table: StoredRateTable;
  isNew: boolean;
}

/** Two steps: the form, then a review of its changes from which the table is saved. */
export function RateTableEditor({ title, table, isNew }: RateTableEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const tables = useAppSelector(selectRateTables);
  const form = useZodForm(rateFormSchema, toRateFormValues(isNew ? draftNextTable(table) : table));
  const validFrom: string = useWatch({ control: form.control, name: 'validFrom' });
  const [review, setReview] = useState<{ before: RateTable; after: RateTable } | null>(null);

  const { row, isDeleted, submit, deletion, isClosing, conflictDialogProps } = useCachedRowEditor({
    requests: rateTableRequests,
    initialRow: isNew ? undefined : table,
    savedMessage: t('rates.review.saved'),
    resetForm: (latestTable) => {
      form.reset(toRateFormValues(latestTable));
      setReview(null);
    },
  });

  async function startReview(editedTable: RateTable): Promise<void> {
    if (tables.some((other) => other.id !== row?.id && other.validFrom === editedTable.validFrom)) {
      form.setError('validFrom', { message: t('rates.dateTaken') });
    } else {
      const before = row ?? findRateTable(tables, editedTable.validFrom) ?? table;
      setReview({ before, after: editedTable });
    }
  }

  if (isDeleted) {
    return <MissingRecordScreen title={title} />;
  }
  // A new table is a copy of the last, so one must remain.
  const isDeletable = row !== undefined && row.validFrom > today && tables.length > 1;
  const [affectedFrom] = [validFrom, row?.validFrom ?? validFrom].sort();
  if (review) {
    return (
      <>
        <RateTableReview
          {...review}
          affectedFrom={affectedFrom}
          isClosing={isClosing}
          onSave={() => submit(review.after)}
          onReturnToForm={() => setReview(null)}
        />
        <EditConflictDialog {...conflictDialogProps} />
      </>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={startReview}
      submitLabel={t('rates.review.title')}
      submitIcon="arrow-forward"
      isClosing={isClosing}
      headerAction={
        isDeletable && (
          <DeleteRowButton
            label={t('rates.delete')}
            question={t('rates.deleteQuestion')}
            consequence={t('rates.deleteMessage')}
            onDelete={() => deletion.run(row.id)}
          />
        )
      }
    >
      {isNew && (
        <Banner
          tone="info"
          message={t('rates.copiedFrom', { date: formatDate(table.validFrom) })}
        />
      )}
      <RetroactiveWarning affectedFrom={affectedFrom} />
      <Column gap="xs">
        {RATE_SECTIONS.map((section) => (
          <RateSectionCard key={section.name} control={form.control} section={section} />
        ))}
      </Column>
      <Banner tone="neutral" message={t('rates.unchecked')} />
    </FormScreen>
  );
}
