import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAddButton } from '@/components/common/FloatingAddButton';
import { MonthSelector } from '@/components/common/MonthSelector';
import { MissingRecordScreen } from '@/components/common/MissingRecordScreen';
import { Screen } from '@/components/common/Screen';
import { HoursCalendar } from '@/components/hours/HoursCalendar';
import { HoursMenu } from '@/components/hours/HoursMenu';
import { JobNotices } from '@/components/hours/JobNotices';
import { MonthEntryList } from '@/components/hours/MonthEntryList';
import { MonthSummary } from '@/components/hours/MonthSummary';
import type { ScreenProps } from '@/constants/routes';
import { getMonth, getMonthEnd } from '@/domain/calendar';
import { getLastLogMonth } from '@/domain/jobs/logEntries';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClock';
import { usePayLedger } from '@/hooks/usePayLedger';
import { selectJobLog } from '@/store/records/recordsSlice';

export function HoursScreen({ route, navigation }: ScreenProps<'Hours'>): ReactNode {
  const { workplaceId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const log = useAppSelector((state) => selectJobLog(state, workplaceId));
  const ledger = usePayLedger(workplaceId);
  if (!log || !ledger) {
    return <MissingRecordScreen title={t('hours.title')} />;
  }

  const isEnded = log.settlement !== null;
  const lastMonth = getLastLogMonth(log, today);
  const month = route.params.month ?? lastMonth;
  const defaultDate = month < getMonth(today) ? getMonthEnd(month) : today;

  return (
    <Screen
      title={log.workplace.employer}
      headerAction={<HoursMenu workplace={log.workplace} date={defaultDate} />}
      isScrollable={false}
    >
      <MonthEntryList
        log={log}
        ledger={ledger}
        month={month}
        header={
          <>
            <JobNotices log={log} ledger={ledger} />
            <MonthSelector
              month={month}
              // An active job can still gain a trial shift from before its start date.
              firstMonth={isEnded ? getMonth(ledger.jobStart) : undefined}
              lastMonth={lastMonth}
              onChange={(selectedMonth) => navigation.setParams({ month: selectedMonth })}
            />
            <MonthSummary ledger={ledger} month={month} />
            <HoursCalendar log={log} ledger={ledger} month={month} />
          </>
        }
      />
      {!isEnded && (
        <FloatingAddButton
          label={t('hours.shift.add')}
          onPress={() => navigation.navigate('ShiftForm', { workplaceId, date: defaultDate })}
        />
      )}
    </Screen>
  );
}
