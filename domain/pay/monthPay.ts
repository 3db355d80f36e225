import { getMonthEnd, getMonthStart } from '../calendar';
import { subtractDecimals, sumBy, sumDecimals } from './decimals';
import { type LeaveLine, listLeaveLines } from './leavePay';
import { listOverlappingShifts, type PayLedger } from './ledger';
import { NO_ANSWER, type PaidAnswer } from './payLog';
import { type PricedShift, priceShifts } from './pricing';
import { type HourlyLine, listHourlyLines, listTravelLines, type TravelLine } from './shiftLines';

export type PayLine = HourlyLine | TravelLine | LeaveLine;

export type PayWarning =
  | { kind: 'belowMinimum'; hourlyWage: number; minimumWage: number }
  | { kind: 'overlap'; shiftCount: number };

/** One month's estimate against what was paid. Amounts are shekels. */
export interface MonthPay extends PaidAnswer {
  month: string;
  lastDate: string;
  minutes: number;
  shiftCount: number;
  /** Only the kinds that occur in the month, in payslip order. */
  lines: PayLine[];
  gross: number;
  /** `actualPaid` − `gross`. Null until a paid amount is entered. */
  difference: number | null;
  /** What can be claimed: 0 unless `difference` is negative and the month is not `paidInFull`. */
  shortfall: number;
  warnings: PayWarning[];
}

function listWarnings(ledger: PayLedger, month: string, shifts: PricedShift[]): PayWarning[] {
  const warnings: PayWarning[] = [];
  const underpaid = shifts.findLast(({ period }) => period.hourlyWage < period.minimumWage);
  if (underpaid) {
    const { hourlyWage, minimumWage } = underpaid.period;
    warnings.push({ kind: 'belowMinimum', hourlyWage, minimumWage });
  }
  const shiftCount = listOverlappingShifts(ledger, month).length;
  if (shiftCount > 0) {
    warnings.push({ kind: 'overlap', shiftCount });
  }
  return warnings;
}

export function getMonthPay(ledger: PayLedger, month: string): MonthPay {
  const [firstDate, lastDate] = [getMonthStart(month), getMonthEnd(month)];
  const shifts = priceShifts(ledger, firstDate, lastDate);
  const lines = [
    ...listHourlyLines(shifts),
    ...listTravelLines(shifts),
    ...listLeaveLines(ledger, firstDate, lastDate),
  ];
  const gross = sumDecimals(lines, (line) => line.amount);
  const { actualPaid, paidInFull } = ledger.paidAnswersByMonth.get(month) ?? NO_ANSWER;
  const difference = actualPaid === null ? null : subtractDecimals(actualPaid, gross);
  return {
    month,
    lastDate,
    minutes: sumBy(shifts, (priced) => priced.paidMinutes),
    shiftCount: shifts.length,
    lines,
    gross,
    actualPaid,
    paidInFull,
    difference,
    shortfall: difference !== null && difference < 0 && !paidInFull ? -difference : 0,
    warnings: listWarnings(ledger, month, shifts),
  };
}

/** True when pay is due for the month and the user has not said what was paid. */
export function isUnanswered({ gross, actualPaid, paidInFull }: MonthPay): boolean {
  return gross > 0 && actualPaid === null && !paidInFull;
}
