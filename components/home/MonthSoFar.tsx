import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '@/components/common/StatRow';
import { getMonth } from '@/domain/calendar';
import { computePayslip } from '@/domain/pay/payslip';
import { getMonthHours } from '@/domain/pay/shiftPay';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { usePayLedger } from '@/hooks/usePayLedger';

export function MonthSoFar({ workplaceId }: { workplaceId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatMonthName, formatNumber } = useFormatter();
  const ledger = usePayLedger(workplaceId);
  const today = useToday();
  if (!ledger) {
    return null;
  }

  const month = getMonth(today);
  const payslip = computePayslip(ledger, month, today);
  const grossLabel = t('home.job.monthSoFar', { month: formatMonthName(month) });
  const hoursStat = {
    label: t('home.job.hours'),
    value: formatDuration(getMonthHours(ledger, month).minutes),
  };
  if (payslip.status === 'ratesUnavailable') {
    return (
      <StatRow
        stats={[{ label: grossLabel, value: t('payslip.ratesUnavailable.title') }, hoursStat]}
      />
    );
  }
  const { gross, balances } = payslip.value;
  return (
    <StatRow
      stats={[
        { label: grossLabel, value: formatMoney(gross) },
        hoursStat,
        {
          label: t('common.leaveKinds.vacation'),
          value: t('payslip.fractionalDays', { days: formatNumber(balances.vacation) }),
        },
      ]}
    />
  );
}
