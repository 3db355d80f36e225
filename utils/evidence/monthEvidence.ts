import { getMonth, getMonthEnd, getMonthStart } from '@/domain/calendar';
import { listLeavesInRange } from '@/domain/leaves/leavesInRange';
import type { MonthPay } from '@/domain/pay/monthPay';
import { getTerms } from '@/domain/pay/terms';
import { getPaidMinutes, type Shift } from '@/domain/records/shift';
import type { EvidenceSource } from './evidenceSource';

export interface Fact {
  label: string;
  value: string;
}

interface ShiftEvidence extends Pick<Shift, 'id' | 'breakMin' | 'note'> {
  date: string;
  times: string;
  hours: string;
  enteredAt: string;
  remarks: string[];
}

export interface MonthEvidence {
  shifts: ShiftEvidence[];
  leaves: string[];
}

export function getEntryTimestamp(shift: Shift): string {
  return shift.createdAt ?? shift.updatedAt;
}

export function listShiftRemarks({ ledger, t, formatter }: EvidenceSource, shift: Shift): string[] {
  const remarks: string[] = [];
  const editedAt = formatter.formatTimestamp(shift.updatedAt);
  if (shift.reconstructed) {
    remarks.push(t('evidence.reconstructed'));
  }
  if (editedAt !== formatter.formatTimestamp(getEntryTimestamp(shift))) {
    remarks.push(t('evidence.editedAt', { time: editedAt }));
  }
  if (ledger.overlappingShifts.some((overlapping) => overlapping.id === shift.id)) {
    remarks.push(t('evidence.overlapping'));
  }
  return remarks;
}

export function describeMonthEvidence(source: EvidenceSource, month: string): MonthEvidence {
  const { log, t, formatter } = source;
  return {
    shifts: log.shifts
      .filter((shift) => getMonth(shift.date) === month)
      .map((shift) => ({
        id: shift.id,
        date: formatter.formatShortDate(shift.date),
        times: formatter.formatTimeRange(shift.start, shift.end),
        breakMin: shift.breakMin,
        hours: formatter.formatDuration(getPaidMinutes(shift)),
        enteredAt: formatter.formatTimestamp(getEntryTimestamp(shift)),
        remarks: listShiftRemarks(source, shift),
        note: shift.note,
      })),
    leaves: listLeavesInRange(log.leaves, getMonthStart(month), getMonthEnd(month)).map((leave) =>
      t('evidence.leave', {
        kind: t(`common.leaveKinds.${leave.kind}`),
        from: formatter.formatDate(leave.from),
        to: formatter.formatDate(leave.to),
      }),
    ),
  };
}

export function describePayment(
  { t, formatter }: EvidenceSource,
  { actualPaid, difference, paidInFull }: MonthPay,
): Fact[] {
  const facts: Fact[] = [
    {
      label: t('evidence.paid'),
      value: actualPaid === null ? t('evidence.notEntered') : formatter.formatMoney(actualPaid),
    },
  ];
  if (paidInFull) {
    facts.push({ label: t('evidence.difference'), value: t('evidence.paidInFull') });
  } else if (difference !== null) {
    facts.push({ label: t('evidence.difference'), value: formatter.formatMoney(difference) });
  }
  return facts;
}

export function describeJobFacts({
  ledger,
  birthDate,
  today,
  t,
  formatter,
}: EvidenceSource): Fact[] {
  const { jobStart, jobEnd, workplace } = ledger;
  const { hourlyWage } = getTerms(workplace, jobEnd ?? today);
  return [
    { label: t('evidence.birthDate'), value: formatter.formatDate(birthDate) },
    { label: t('evidence.startDate'), value: formatter.formatDate(jobStart) },
    ...(jobEnd ? [{ label: t('evidence.endDate'), value: formatter.formatDate(jobEnd) }] : []),
    { label: t('evidence.hourlyWage'), value: formatter.formatMoney(hourlyWage) },
  ];
}
