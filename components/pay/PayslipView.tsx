import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { ListCard } from '@/components/common/ListCard';
import { StatRow } from '@/components/common/StatRow';
import type { Payslip } from '@/domain/pay/payslip';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';
import {
  describePayLines,
  describePayWarning,
  describeRestWindow,
} from '@/utils/pay/payslipWording';
import { describeDays } from '@/utils/pay/payWording';
import { PayRowItem, type TopicLinkProps } from './PayRowItem';

export function PayslipView({
  payslip,
  onOpenTopic,
}: TopicLinkProps & { payslip: Payslip }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { balances } = payslip;
  const gross = formatter.formatMoney(payslip.gross);

  return (
    <>
      {payslip.warnings.map((warning) => (
        <Banner
          key={warning.kind}
          tone="warning"
          message={describePayWarning(warning, t, formatter)}
        />
      ))}
      <ListCard>
        {describePayLines(payslip.lines, t, formatter).map((row) => (
          <PayRowItem key={row.key} row={row} onOpenTopic={onOpenTopic} />
        ))}
        <Row
          accessible
          role="group"
          aria-label={`${t('payslip.gross')}: ${gross}`}
          gap="xs"
          isWrapping
          style={styles.total}
        >
          <AppText variant="value">{t('payslip.gross')}</AppText>
          <AppText variant="headline" color="accentText">
            {gross}
          </AppText>
        </Row>
      </ListCard>
      <Card style={styles.balances}>
        <StatRow
          stats={[
            {
              label: t('payslip.vacationBalance'),
              value: describeDays(balances.vacation, t, formatter),
            },
            { label: t('payslip.sickBalance'), value: describeDays(balances.sick, t, formatter) },
          ]}
        />
        <AppText variant="detail">
          {t('payslip.balancesAsOf', { date: formatter.formatDate(balances.asOf) })}
          {'\n'}
          {describeRestWindow(payslip.restWindow, t, formatter)}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'space-between', paddingVertical: SPACING.md },
  balances: { gap: SPACING.sm },
});
