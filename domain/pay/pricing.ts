import { getPaidMinutes } from '../records/shift';
import { fromHundredths, sumBy, toHundredths } from './decimals';
import { listCountedShifts, type PayLedger } from './ledger';
import type { LoggedShift, ShiftInterval } from './overlaps';
import { RatesUnavailableError } from './payResult';
import type { RatePeriod } from './ratePeriods';
import { countWindowMinutes } from './windows';

export const HOURLY_KINDS = ['base', 'overtime', 'restDay', 'night'] as const;
export type HourlyKind = (typeof HOURLY_KINDS)[number];

/** `minutes` paid at `pct` percent of the hourly `rate`. */
export interface HourlyCharge {
  kind: HourlyKind;
  minutes: number;
  rate: number;
  pct: number;
}

export interface PricedShift {
  shift: LoggedShift;
  period: RatePeriod;
  paidMinutes: number;
  charges: HourlyCharge[];
  /** The first shift of a date carries that date's travel pay. */
  isFirstOfDate: boolean;
}

/** Pay in an integer unit (agorot × minutes × percent) that can be summed with no rounding. */
export function getExactPay({ minutes, rate, pct }: HourlyCharge): number {
  return toHundredths(rate) * minutes * pct;
}

/** Converts the unit of `getExactPay` to shekels. */
export function roundExactPay(exactPay: number): number {
  return fromHundredths(exactPay / (60 * 100));
}

/** Base pay, overtime and differentials of `shifts`, rounded once. */
export function sumWages(shifts: readonly PricedShift[]): number {
  return roundExactPay(sumBy(shifts, ({ charges }) => sumBy(charges, getExactPay)));
}

/** `earlierMinutes` are the paid minutes of the same date's earlier shifts. */
function priceShift(
  interval: ShiftInterval,
  period: RatePeriod,
  earlierMinutes: number,
): PricedShift {
  const { shift } = interval;
  const { rate } = period;
  const paidMinutes = getPaidMinutes(shift);
  const charges: HourlyCharge[] = [];

  for (const { kind, pct, fromMinute, toMinute } of period.tiers) {
    const minutes =
      Math.min(toMinute, earlierMinutes + paidMinutes) - Math.max(fromMinute, earlierMinutes);
    if (minutes > 0) {
      charges.push({ kind, minutes, rate, pct });
    }
  }
  for (const { kind, pct, window, excludedWindow } of period.differentials) {
    // The break has no position, so it is spread evenly over the shift.
    const clockMinutes = countWindowMinutes(interval, window, excludedWindow);
    const minutes = Math.round((clockMinutes * paidMinutes) / (interval.end - interval.start));
    if (minutes > 0) {
      charges.push({ kind, minutes, rate, pct });
    }
  }
  return { shift, period, paidMinutes, charges, isFirstOfDate: earlierMinutes === 0 };
}

/** Prices the counted shifts dated `from` to `to`, both included. */
export function priceShifts(ledger: PayLedger, from: string, to: string): PricedShift[] {
  let currentDate = '';
  let earlierMinutes = 0;
  return listCountedShifts(ledger, from, to).map((interval) => {
    const { date } = interval.shift;
    const period = ledger.ratePeriods.findLast((candidate) => candidate.from <= date);
    if (!period) {
      throw new RatesUnavailableError(date);
    }
    if (date !== currentDate) {
      currentDate = date;
      earlierMinutes = 0;
    }
    const priced = priceShift(interval, period, earlierMinutes);
    earlierMinutes += priced.paidMinutes;
    return priced;
  });
}
