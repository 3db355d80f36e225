import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { getMonthToCheck, isMonthCheckDue } from '@/domain/alerts/monthCheckDue';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectJobLogs } from '@/store/records/recordsSlice';

export function MonthCheckCards(): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const navigation = useAppNavigation();
  const month = getMonthToCheck(useToday());
  const workedLogs = useAppSelector(selectJobLogs).filter((log) => log.shifts.length > 0);
  const dueLogs = workedLogs.filter((log) => isMonthCheckDue(log, month));

  return dueLogs.map(({ workplace: { id: workplaceId, employer } }) => (
    <Banner
      key={workplaceId}
      tone="warning"
      icon="receipt-outline"
      title={t('home.monthCheck.title', { month: formatMonthName(month) })}
      message={
        workedLogs.length > 1
          ? t('home.monthCheck.messageWithEmployer', { employer })
          : t('home.monthCheck.message')
      }
      onPress={() => navigation.navigate('Payslip', { workplaceId, month, focusPaidAmount: true })}
    />
  ));
}
