import type { TFunction } from 'i18next';
import { isBasedOnFewShifts } from '@/domain/pay/averages';
import { fromHundredths, toHundredths } from '@/domain/pay/decimals';
import type { LeavePart } from '@/domain/pay/leavePay';
import type { MonthPay, PayLine, PayWarning } from '@/domain/pay/monthPay';
import { HOURLY_KINDS } from '@/domain/pay/pricing';
import type { HourlyLine } from '@/domain/pay/shiftLines';
import type { ArticleTopic } from '@/domain/records/article';
import type { RestWindow } from '@/domain/records/fields';
import { LEAVE_KINDS } from '@/domain/records/leave';
import type { Formatter } from '../formatter';
import {
  describeAverage,
  describeDailyPay,
  describeDays,
  describeHours,
  describeProduct,
  type PayRow,
} from './payWording';

const ALWAYS_SHOWN_KINDS = [...HOURLY_KINDS, 'travel'] as const;

const LINE_TOPICS: Record<PayLine['kind'], ArticleTopic> = {
  base: 'minimumWage',
  overtime: 'overtime',
  restDay: 'restDay',
  night: 'nightWork',
  travel: 'travel',
  vacation: 'vacation',
  sick: 'sickDays',
};

function describeHourlyWorking(line: HourlyLine, t: TFunction, formatter: Formatter): string {
  const hours = describeHours(line.minutes, t, formatter);
  if (line.pct === 0) {
    return t('payslip.working.noExtra', { hours });
  }
  // A rounded hourly amount would not reproduce the line on a calculator.
  const agorotPerHour = (toHundredths(line.rate) * line.pct) / 100;
  return Number.isInteger(agorotPerHour)
    ? describeProduct(hours, formatter.formatMoney(fromHundredths(agorotPerHour)))
    : describeProduct(hours, formatter.formatMoney(line.rate), `${line.pct}%`);
}

function describeLeavePart(part: LeavePart, t: TFunction, formatter: Formatter): string[] {
  const { coveredPcts, dayValue } = part;
  const working = [...new Set(coveredPcts)].map((pct) => {
    const days = coveredPcts.filter((dayPct) => dayPct === pct).length;
    const fullPay = describeDailyPay({ days, perDay: dayValue.value }, t, formatter);
    return pct === 100 ? fullPay : describeProduct(fullPay, `${pct}%`);
  });
  if (part.days > coveredPcts.length) {
    const days = describeDays(part.days - coveredPcts.length, t, formatter);
    working.push(t('payslip.working.uncoveredDays', { days }));
  }
  working.push(...describeAverage('payslip.working.dayValue', dayValue, t, formatter));
  if (isBasedOnFewShifts(dayValue)) {
    working.push(t('payslip.working.fewShifts'));
  }
  return working;
}

function describeWorking(line: PayLine, t: TFunction, formatter: Formatter): string[] {
  switch (line.kind) {
    case 'travel':
      return line.parts.map((part) => describeDailyPay(part, t, formatter));
    case 'vacation':
    case 'sick':
      return line.parts.flatMap((part) => describeLeavePart(part, t, formatter));
    default:
      return [describeHourlyWorking(line, t, formatter)];
  }
}

function describeLabel(line: PayLine, t: TFunction): string {
  return 'pct' in line && line.kind !== 'base' && line.pct > 0
    ? t(`payslip.labelsWithPct.${line.kind}`, { pct: line.pct })
    : t(`payslip.labels.${line.kind}`);
}

/** An hourly or travel line that does not occur in `lines` gets a row that says so. */
export function describePayLines(
  lines: readonly PayLine[],
  t: TFunction,
  formatter: Formatter,
): PayRow[] {
  const describeKind = (kind: PayLine['kind']): PayRow[] =>
    lines
      .filter((line) => line.kind === kind)
      .map((line, index) => ({
        key: `${kind}-${index}`,
        label: describeLabel(line, t),
        working: describeWorking(line, t, formatter),
        amount: line.amount,
        topic: LINE_TOPICS[kind],
      }));

  const describeAbsentKind = (kind: (typeof ALWAYS_SHOWN_KINDS)[number]): PayRow => ({
    key: kind,
    label: t(`payslip.labels.${kind}`),
    working: [t(`payslip.absent.${kind}`)],
    amount: 0,
    topic: LINE_TOPICS[kind],
  });

  return [
    ...ALWAYS_SHOWN_KINDS.flatMap((kind) =>
      lines.some((line) => line.kind === kind) ? describeKind(kind) : describeAbsentKind(kind),
    ),
    ...LEAVE_KINDS.flatMap(describeKind),
  ];
}

export function describePayWarning(
  warning: PayWarning,
  t: TFunction,
  formatter: Formatter,
): string {
  if (warning.kind === 'overlap') {
    return t('payslip.warnings.overlap', { count: warning.shiftCount });
  }
  return t('payslip.warnings.belowMinimum', {
    hourlyWage: formatter.formatMoney(warning.hourlyWage),
    minimumWage: formatter.formatMoney(warning.minimumWage),
  });
}

export function describeRestWindow(window: RestWindow, t: TFunction, formatter: Formatter): string {
  return t('payslip.restWindow', {
    eve: formatter.formatWeekday((window.weekday + 6) % 7),
    from: window.eveFrom,
    day: formatter.formatWeekday(window.weekday),
    until: window.until,
  });
}

/** The text of a help request: one paragraph for each of `months` that has a shortfall. */
export function describeShortfalls(
  months: readonly MonthPay[],
  employer: string,
  t: TFunction,
  formatter: Formatter,
): string {
  return months
    .filter(({ shortfall }) => shortfall > 0)
    .map(({ month, minutes, gross, actualPaid, shortfall }) =>
      t('payslip.paid.helpBody', {
        employer,
        month: formatter.formatMonth(month),
        hours: describeHours(minutes, t, formatter),
        gross: formatter.formatMoney(gross),
        paid: formatter.formatMoney(actualPaid ?? 0),
        shortfall: formatter.formatMoney(shortfall),
      }),
    )
    .join('\n\n');
}
