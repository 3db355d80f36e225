import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/form/DiscardGuard';
import { MonthSelector } from '@/components/common/MonthSelector';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { ShareEvidenceButton } from '@/components/evidence/ShareEvidenceButton';
import { MonthCheckView } from '@/components/pay/MonthCheckView';
import { RatesRetry } from '@/components/pay/RatesRetry';
import { usePaidAmountForm } from '@/components/pay/usePaidAmountForm';
import type { ScreenProps } from '@/constants/routes';
import { getMonth } from '@/domain/calendar';
import { computePayslip } from '@/domain/pay/payslip';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';

export function PayslipScreen({ navigation, route }: ScreenProps<'Payslip'>): ReactNode {
  const { t } = useTranslation();
  const { workplaceId, focusPaidAmount } = route.params;
  const today = useToday();
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);
  const month = route.params.month ?? getMonth(ledger?.jobEnd ?? today);
  const paidAmountForm = usePaidAmountForm(workplaceId, month);
  const { isDirty, isSaving, save } = paidAmountForm;

  if (!log || !ledger) {
    return <MissingRecordScreen title={t('payslip.title')} />;
  }
  const result = computePayslip(ledger, month, today);
  // The iOS decimal keypad has no return key, so this button sits directly above it.
  const saveButton = isDirty && (
    <Button
      label={t('common.save')}
      icon="checkmark"
      isPending={isSaving}
      onPress={() => save(() => Keyboard.dismiss())}
    />
  );

  return (
    <Screen
      title={t('payslip.title')}
      headerAction={
        <ShareEvidenceButton workplaceId={workplaceId} scope={{ kind: 'month', month }} />
      }
      footer={saveButton}
    >
      <MonthSelector
        month={month}
        firstMonth={getMonth(ledger.jobStart)}
        lastMonth={getMonth(today)}
        onChange={(newMonth) => save(() => navigation.setParams({ month: newMonth }))}
      />
      {result.status === 'ok' ? (
        <MonthCheckView
          workplace={log.workplace}
          payslip={result.value}
          form={paidAmountForm}
          focusPaidAmount={focusPaidAmount}
        />
      ) : (
        <RatesRetry workplaceId={workplaceId} date={result.date} />
      )}
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaving} />
    </Screen>
  );
}
