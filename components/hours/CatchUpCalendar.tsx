import { Fragment, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { SectionTitle } from '@/components/common/SectionTitle';
import { getMonth } from '@/domain/calendar';
import type { CatchUpDay } from '@/domain/shifts/catchUp';
import { useFormatter } from '@/hooks/useFormatter';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';

interface CatchUpCalendarProps {
  days: CatchUpDay[];
  excludedDates: string[];
  onToggleDate: (date: string) => void;
}

/** The catch-up's days by month, each a checkbox unless the log already has that day. */
export function CatchUpCalendar({
  days,
  excludedDates,
  onToggleDate,
}: CatchUpCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const conflictsByDate = new Map(days.map(({ date, conflict }) => [date, conflict]));
  const months = [...new Set(days.map(({ date }) => getMonth(date)))];
  const skippedCount = days.filter(({ conflict }) => conflict).length;

  return (
    <>
      <SectionTitle title={t('hours.catchUp.preview')} />
      {skippedCount > 0 && (
        <Banner
          tone="neutral"
          title={t('hours.catchUp.skippedTitle', {
            days: t('common.days', { count: skippedCount }),
          })}
          message={t('hours.catchUp.skippedMessage')}
        />
      )}
      {months.map((month) => (
        <Fragment key={month}>
          <SectionTitle variant="caption" title={formatMonth(month)} />
          <MonthGrid
            month={month}
            renderDay={(date) => (
              <CatchUpDayCell
                date={date}
                conflict={conflictsByDate.get(date)}
                isExcluded={excludedDates.includes(date)}
                onToggleDate={onToggleDate}
              />
            )}
          />
        </Fragment>
      ))}
    </>
  );
}

interface CatchUpDayCellProps extends Pick<CatchUpCalendarProps, 'onToggleDate'> {
  date: string;
  /** Undefined for a date outside the catch-up. */
  conflict: CatchUpDay['conflict'] | undefined;
  isExcluded: boolean;
}

/** Memoized, because a year has 366 cells and one tap changes only one of them. */
const CatchUpDayCell = memo(function CatchUpDayCell({
  date,
  conflict,
  isExcluded,
  onToggleDate,
}: CatchUpDayCellProps): ReactNode {
  const { t } = useTranslation();
  const dateLabel = useFormatter().formatDate(date);
  if (conflict === undefined) {
    return <DayCell date={date} label={dateLabel} />;
  }
  if (conflict) {
    const label = `${dateLabel}: ${t(`hours.catchUp.conflicts.${conflict}`)}`;
    return <DayCell date={date} label={label} tone="neutral" icon="close" />;
  }
  return (
    <DayCell
      date={date}
      label={dateLabel}
      tone={isExcluded ? undefined : 'accent'}
      icon={isExcluded ? 'square-outline' : 'checkbox'}
      isChecked={!isExcluded}
      onPress={() => onToggleDate(date)}
    />
  );
});
