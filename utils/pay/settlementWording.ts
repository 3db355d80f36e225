import type { TFunction } from 'i18next';
import type { ArticleTopic } from '@/domain/records/article';
import type {
  PossibleClaim,
  SettlementAnswers,
  SettlementLine,
  SettlementNote,
  SettlementWorking,
} from '@/domain/records/settlement';
import type { Formatter } from '../formatter';
import { describePayWarning } from './payslipWording';
import {
  describeAverage,
  describeDailyPay,
  describeDays,
  describeProduct,
  type PayRow,
} from './payWording';

const TOPICS: Record<SettlementWorking['kind'] | PossibleClaim['kind'], ArticleTopic> = {
  unpaidWages: 'unpaidWages',
  shortfall: 'unpaidWages',
  vacation: 'vacation',
  notice: 'notice',
  severance: 'severance',
  travel: 'travel',
  convalescence: 'convalescence',
  severanceOnResigning: 'severance',
  nearSeverance: 'severance',
  shortJob: 'vacation',
};

export function describeMonths(months: number, t: TFunction, formatter: Formatter): string {
  return Number.isInteger(months)
    ? t('common.months', { count: months })
    : t('settlement.fractionalMonths', { months: formatter.formatNumber(months) });
}

export function describeEnding({ reason, noticeGiven }: SettlementAnswers, t: TFunction): string {
  return t(`settlement.endings.${reason}.${noticeGiven ? 'withNotice' : 'withoutNotice'}`);
}

function describeWorking(working: SettlementWorking, t: TFunction, formatter: Formatter): string[] {
  const { formatMoney, formatMonth } = formatter;
  switch (working.kind) {
    case 'unpaidWages':
      return working.months.length === 0
        ? [t('settlement.working.noUnpaidMonths')]
        : working.months.map(({ month, amount }) =>
            t('settlement.working.unpaidMonth', {
              month: formatMonth(month),
              amount: formatMoney(amount),
            }),
          );
    case 'shortfall':
      return working.months.map(({ month, gross, paid }) =>
        t('settlement.working.shortMonth', {
          month: formatMonth(month),
          gross: formatMoney(gross),
          paid: formatMoney(paid),
        }),
      );
    case 'vacation':
    case 'notice':
      return [
        describeDailyPay({ days: working.days, perDay: working.dayValue.value }, t, formatter),
        ...describeAverage('payslip.working.dayValue', working.dayValue, t, formatter),
      ];
    case 'severance':
      return [
        t('settlement.working.severance', {
          monthlyPay: formatMoney(working.monthlyPay.value),
          months: describeMonths(working.months, t, formatter),
        }),
        ...describeAverage('settlement.working.monthlyPay', working.monthlyPay, t, formatter),
      ];
    case 'travel':
      return working.parts.length === 0
        ? [t('settlement.working.noUnpaidTravel')]
        : working.parts.map((part) => describeDailyPay(part, t, formatter));
  }
}

export function describeSettlementLine(
  { label, amount, working }: SettlementLine,
  t: TFunction,
  formatter: Formatter,
): PayRow {
  if (!working) {
    return { key: label, label, working: [], amount };
  }
  return {
    key: label,
    label: t(`settlement.labels.${working.kind}`),
    working: describeWorking(working, t, formatter),
    amount,
    topic: TOPICS[working.kind],
  };
}

function describeClaimWorking(claim: PossibleClaim, t: TFunction, formatter: Formatter): string[] {
  switch (claim.kind) {
    case 'convalescence':
      return [
        t('settlement.claims.convalescence.working', {
          days: describeDays(claim.days, t, formatter),
          dayRate: formatter.formatMoney(claim.dayRate),
          weeklyHours: formatter.formatNumber(claim.weeklyHours),
          fullTimeWeeklyHours: formatter.formatNumber(claim.fullTimeWeeklyHours),
        }),
        t('settlement.claims.convalescence.description'),
      ];
    case 'shortJob':
      return [
        describeProduct(formatter.formatMoney(claim.wages), `${claim.pct}%`),
        t('settlement.claims.shortJob.description', {
          days: describeDays(claim.underDays, t, formatter),
        }),
      ];
    default:
      return [t(`settlement.claims.${claim.kind}.description`)];
  }
}

export function describePossibleClaim(
  claim: PossibleClaim,
  t: TFunction,
  formatter: Formatter,
): PayRow {
  return {
    key: claim.kind,
    label: t(`settlement.claims.${claim.kind}.label`),
    working: describeClaimWorking(claim, t, formatter),
    amount: claim.amount,
    topic: TOPICS[claim.kind],
  };
}

export function describeSettlementNote(
  note: SettlementNote,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (note.kind) {
    case 'overlap':
      return describePayWarning(note, t, formatter);
    case 'fewShifts':
      return t('payslip.working.fewShifts');
    case 'severanceTooEarly':
      return t('settlement.notes.severanceTooEarly', {
        minMonths: describeMonths(note.minMonths, t, formatter),
        months: describeMonths(note.months, t, formatter),
      });
    case 'resignedWithoutNotice':
    case 'sickDaysNotPaidOut':
      return t(`settlement.notes.${note.kind}`, { days: describeDays(note.days, t, formatter) });
    default:
      return t(`settlement.notes.${note.kind}`);
  }
}
