import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { StatRow } from '@/components/common/StatRow';
import { RatesUnavailable } from '@/components/pay/RatesUnavailable';
import { computePayslip } from '@/domain/pay/payslip';
import { getMonthHours } from '@/domain/pay/shiftPay';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import type { JobMonthProps } from './jobMonthProps';

export function MonthSummary({ ledger, month }: Omit<JobMonthProps, 'log'>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatNumber } = useFormatter();
  const payslip = computePayslip(ledger, month, useToday());
  const { minutes, shiftCount } = getMonthHours(ledger, month);
  const hourStats = [
    { label: t('hours.stats.hours'), value: formatDuration(minutes) },
    { label: t('hours.stats.shifts'), value: formatNumber(shiftCount) },
  ];
  const payStats =
    payslip.status === 'ok'
      ? [{ label: t('hours.stats.gross'), value: formatMoney(payslip.value.gross) }]
      : [];

  return (
    <>
      <Card>
        <StatRow stats={[...hourStats, ...payStats]} />
      </Card>
      {payslip.status === 'ratesUnavailable' && <RatesUnavailable date={payslip.date} />}
    </>
  );
}
