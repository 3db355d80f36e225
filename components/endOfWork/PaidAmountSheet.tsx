import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { PaidAmountField } from '@/components/pay/PaidAmountField';
import { usePaidAmountForm } from '@/components/pay/usePaidAmountForm';
import { useFormatter } from '@/hooks/useFormatter';

interface PaidAmountSheetProps {
  workplaceId: string;
  month: string;
  /** `actualPaid` is the saved amount, or null when the field was left blank. */
  onClose: (actualPaid: number | null) => void;
}

/** Closing the sheet saves too, so that a stray tap on the backdrop loses nothing. */
export function PaidAmountSheet({ workplaceId, month, onClose }: PaidAmountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { control, isSaving, focusField, save } = usePaidAmountForm(workplaceId, month);
  const saveAndClose = (): Promise<void> => save(onClose);

  return (
    <BottomSheet
      isVisible
      title={formatMonth(month)}
      onShow={focusField}
      onClose={saveAndClose}
      footer={
        <Button
          label={t('common.save')}
          icon="checkmark"
          isPending={isSaving}
          onPress={saveAndClose}
        />
      }
    >
      <PaidAmountField control={control} onSubmitEditing={saveAndClose} />
    </BottomSheet>
  );
}
