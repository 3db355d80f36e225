import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { isUnanswered, type MonthPay } from '@/domain/pay/monthPay';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';

interface MonthStatusProps {
  monthPay: MonthPay;
  isCurrentMonth: boolean;
}

function MonthStatusBadge({ monthPay, isCurrentMonth }: MonthStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { shortfall, paidInFull, actualPaid } = monthPay;
  if (shortfall > 0) {
    return (
      <Badge tone="danger" label={t('payslip.history.short', { amount: formatMoney(shortfall) })} />
    );
  }
  if (paidInFull || actualPaid !== null) {
    return (
      <Badge
        tone="success"
        label={t(paidInFull ? 'payslip.paid.paidInFull' : 'payslip.history.paid')}
      />
    );
  }
  if (isCurrentMonth) {
    return <Badge label={t('payslip.history.inProgress')} />;
  }
  return isUnanswered(monthPay) && <Badge tone="warning" label={t('payslip.history.notChecked')} />;
}

export function PayHistoryRow({
  monthPay,
  isCurrentMonth,
  onPress,
}: MonthStatusProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const { month, gross, actualPaid } = monthPay;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="xs" isWrapping style={styles.line}>
        <AppText variant="strong">{formatMonth(month)}</AppText>
        <MonthStatusBadge monthPay={monthPay} isCurrentMonth={isCurrentMonth} />
      </Row>
      <Row gap="xs" isWrapping style={styles.line}>
        <AppText variant="detail">
          {t('payslip.history.estimateAmount', { amount: formatMoney(gross) })}
        </AppText>
        {actualPaid !== null && (
          <AppText variant="detail" color="text">
            {t('payslip.history.paidAmount', { amount: formatMoney(actualPaid) })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  line: { justifyContent: 'space-between' },
});
