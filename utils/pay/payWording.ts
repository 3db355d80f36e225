import type { TFunction } from 'i18next';
import { countDays } from '@/domain/calendar';
import type { ArticleTopic } from '@/domain/records/article';
import type { Average, TravelPart } from '@/domain/records/settlement';
import type { Formatter } from '../formatter';

/** A payslip or settlement line in words, for screens and exports alike. */
export interface PayRow {
  key: string;
  label: string;
  working: string[];
  amount: number;
  topic?: ArticleTopic;
}

export function describeProduct(...factors: string[]): string {
  return factors.join(' × ');
}

/** Plural forms apply only to whole counts: Hebrew would print 0.5 and −1 as "one day". */
export function describeDays(days: number, t: TFunction, formatter: Formatter): string {
  return Number.isInteger(days) && days >= 0
    ? t('common.days', { count: days })
    : t('payslip.fractionalDays', { days: formatter.formatNumber(days) });
}

export function describeHours(minutes: number, t: TFunction, formatter: Formatter): string {
  return t('common.hoursShort', { hours: formatter.formatDuration(minutes) });
}

/** Short enough for a calendar cell: "5 h" or "5:30". */
export function describeCompactHours(minutes: number, t: TFunction, formatter: Formatter): string {
  return minutes % 60 === 0
    ? t('common.hoursShort', { hours: minutes / 60 })
    : formatter.formatDuration(minutes);
}

export function describeDailyPay(
  { days, perDay }: TravelPart,
  t: TFunction,
  formatter: Formatter,
): string {
  return describeProduct(describeDays(days, t, formatter), formatter.formatMoney(perDay));
}

export function describeAverage(
  key: 'payslip.working.dayValue' | 'settlement.working.monthlyPay',
  { window }: Average,
  t: TFunction,
  formatter: Formatter,
): string[] {
  if (!window) {
    return [t('payslip.working.noShifts')];
  }
  const { from, to, pay, days } = window;
  const periodKey = days < countDays(from, to) ? 'periodWithoutDaysOff' : 'period';
  return [
    t(key, { pay: formatter.formatMoney(pay), days: describeDays(days, t, formatter) }),
    t(`payslip.working.${periodKey}`, {
      from: formatter.formatDate(from),
      to: formatter.formatDate(to),
    }),
  ];
}
