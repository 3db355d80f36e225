import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listLeavesInRange } from '@/domain/leaves/leavesInRange';
import { listCountedShifts, type PayLedger } from '@/domain/pay/ledger';
import { sumPaidMinutes } from '@/domain/pay/overlaps';
import { useFormatter } from '@/hooks/useFormatter';
import { describeCompactHours } from '@/utils/pay/payWording';
import { DayCell } from './DayCell';
import { LEAVE_MARKS } from './dayTone';

interface CalendarDayProps {
  ledger: PayLedger;
  date: string;
  isToday: boolean;
  onPress?: () => void;
}

/** A day of the Hours calendar, marked with an overlap, its paid hours or its leave. */
export function CalendarDay({ ledger, ...cellProps }: CalendarDayProps): ReactNode {
  const { date } = cellProps;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const createLabel = (description: string): string =>
    `${formatter.formatDate(date)}: ${description}`;

  if (ledger.overlappingShifts.some((shift) => shift.date === date)) {
    const label = createLabel(t('hours.notices.overlapTitle'));
    return <DayCell {...cellProps} label={label} tone="danger" icon="alert-circle-outline" />;
  }

  const shifts = listCountedShifts(ledger, date, date);
  if (shifts.length > 0) {
    const minutes = sumPaidMinutes(shifts);
    const caption = describeCompactHours(minutes, t, formatter);
    return <DayCell {...cellProps} label={createLabel(caption)} tone="accent" caption={caption} />;
  }

  const leave = listLeavesInRange(ledger.leaves, date, date).at(0);
  if (leave) {
    const label = createLabel(t(`common.leaveKinds.${leave.kind}`));
    return <DayCell {...cellProps} label={label} {...LEAVE_MARKS[leave.kind]} />;
  }
  return <DayCell {...cellProps} label={formatter.formatDate(date)} />;
}
