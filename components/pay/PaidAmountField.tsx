import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/form/TextField';
import type { PaidAmountForm } from './usePaidAmountForm';

interface PaidAmountFieldProps {
  control: PaidAmountForm['control'];
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  onBlur?: () => void;
}

export function PaidAmountField(fieldProps: PaidAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="actualPaid"
      label={t('payslip.paid.label')}
      hint={t('payslip.paid.hint')}
      icon="cash-outline"
      inputMode="decimal"
      {...fieldProps}
    />
  );
}
