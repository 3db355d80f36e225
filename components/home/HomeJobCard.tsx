import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Touchable } from '@/components/common/Touchable';
import { JobCardHeader } from '@/components/jobs/JobCardHeader';
import { getMonth, offsetMonth } from '@/domain/calendar';
import { getTerms } from '@/domain/pay/terms';
import type { JobLog } from '@/domain/records/jobLog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectRunningClock } from '@/store/records/runningClocks';
import { ClockControls } from './ClockControls';
import { MonthSoFar } from './MonthSoFar';
import { ShiftLogging } from './ShiftLogging';

export function HomeJobCard({ log }: { log: JobLog }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatMonthName, formatShortDate } = useFormatter();
  const navigation = useAppNavigation();
  const today = useToday();
  const { workplace } = log;
  const clock = useAppSelector((state) => selectRunningClock(state, workplace.id));

  function describeTerms(): string {
    const wage = formatMoney(getTerms(workplace, today).hourlyWage);
    if (workplace.startDate > today) {
      return t('home.job.termsFrom', { wage, date: formatShortDate(workplace.startDate) });
    }
    const startMonth = getMonth(workplace.startDate);
    const isWithinYear = startMonth > offsetMonth(getMonth(today), -12);
    const month = isWithinYear ? formatMonthName(startMonth) : formatMonth(startMonth);
    return t('home.job.termsSince', { wage, month });
  }

  return (
    <Card>
      <Touchable
        accessibilityHint={t('home.job.openHours')}
        onPress={() => navigation.navigate('Hours', { workplaceId: workplace.id })}
      >
        <JobCardHeader isProminent workplace={workplace} subtitle={describeTerms()} />
      </Touchable>
      <Divider />
      <MonthSoFar workplaceId={workplace.id} />
      {clock ? <ClockControls log={log} clock={clock} /> : <ShiftLogging log={log} />}
    </Card>
  );
}
