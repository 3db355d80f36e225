import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';

export function RatesUnavailable({
  date,
  onRetry,
}: {
  date: string;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <EmptyState
      icon={{ name: 'calculator-outline', color: 'amber' }}
      title={t('payslip.ratesUnavailable.title')}
      message={t('payslip.ratesUnavailable.message', { date: formatDate(date) })}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
