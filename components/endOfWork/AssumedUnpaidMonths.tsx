import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Layout';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { TextButton } from '@/components/common/TextButton';
import { useShowToast } from '@/context/ToastContext';
import { NO_ANSWER } from '@/domain/pay/payLog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { savePaidAnswer } from '@/store/pay/savePaidAnswer';
import { SPACING } from '@/theme/metrics';
import { PaidAmountSheet } from './PaidAmountSheet';

export function AssumedUnpaidMonths({
  workplaceId,
  months,
}: {
  workplaceId: string;
  months: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [editedMonth, setEditedMonth] = useState<string | null>(null);

  const undo = useAsyncAction((answeredMonths: string[]) =>
    dispatch(savePaidAnswer(workplaceId, answeredMonths, NO_ANSWER)),
  );

  function offerUndo(answeredMonths: string[]): void {
    const action = { label: t('common.undo'), onPress: () => undo.run(answeredMonths) };
    showToast({ message: t('common.saved'), action });
  }

  const markPaidInFull = useAsyncAction(async (paidMonths: string[]) => {
    await dispatch(savePaidAnswer(workplaceId, paidMonths, { paidInFull: true }));
    offerUndo(paidMonths);
  });

  function closeSheet(month: string, actualPaid: number | null): void {
    setEditedMonth(null);
    if (actualPaid !== null) {
      offerUndo([month]);
    }
  }

  return (
    <>
      {months.length > 0 && (
        <ListCard>
          <ListRow
            icon={{ name: 'calendar-outline', color: 'sky' }}
            title={t('settlement.assumedUnpaid.title', { count: months.length })}
            subtitle={t('settlement.assumedUnpaid.hint')}
          />
          {months.map((month) => (
            <Row key={month} role="group" aria-label={formatMonth(month)} gap="none" isWrapping>
              <AppText style={styles.month}>{formatMonth(month)}</AppText>
              <Row gap="lg" isWrapping style={styles.actions}>
                <TextButton
                  label={t('payslip.paid.paidInFull')}
                  accessibilityHint={formatMonth(month)}
                  onPress={() => markPaidInFull.run([month])}
                />
                <TextButton
                  label={t('settlement.assumedUnpaid.enterAmount')}
                  accessibilityHint={formatMonth(month)}
                  onPress={() => setEditedMonth(month)}
                />
              </Row>
            </Row>
          ))}
          {months.length > 1 && (
            <TextButton
              icon="checkmark-done"
              label={t('settlement.assumedUnpaid.allPaid')}
              onPress={() => markPaidInFull.run(months)}
            />
          )}
        </ListCard>
      )}
      {editedMonth !== null && (
        <PaidAmountSheet
          workplaceId={workplaceId}
          month={editedMonth}
          onClose={(actualPaid) => closeSheet(editedMonth, actualPaid)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, minWidth: 124, paddingVertical: SPACING.sm },
  actions: { maxWidth: '100%' },
});
