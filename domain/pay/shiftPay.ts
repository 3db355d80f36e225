import { getMonthEnd, getMonthStart } from '../calendar';
import { fromHundredths, toHundredths } from './decimals';
import { listCountedShifts, type PayLedger } from './ledger';
import { sumPaidMinutes } from './overlaps';
import { type PayResult, toPayResult } from './payResult';
import { type HourlyKind, type PricedShift, priceShifts, sumWages } from './pricing';

export interface ShiftPay {
  /** Includes travel for a date's first shift. A payslip rounds by line, not by shift. */
  amount: number;
  /** Each flag is true only when those minutes earn extra pay. */
  hasOvertime: boolean;
  hasRestDay: boolean;
  hasNight: boolean;
}

function toShiftPay(priced: PricedShift): ShiftPay {
  const travel = priced.isFirstOfDate ? priced.period.travelPerDay : 0;
  const hasCharge = (kind: HourlyKind): boolean =>
    priced.charges.some((charge) => charge.kind === kind && charge.pct > 0);
  return {
    amount: fromHundredths(toHundredths(sumWages([priced])) + toHundredths(travel)),
    hasOvertime: hasCharge('overtime'),
    hasRestDay: hasCharge('restDay'),
    hasNight: hasCharge('night'),
  };
}

/** The pay of each counted shift of `month`, by shift id. */
export function computeShiftPay(
  ledger: PayLedger,
  month: string,
): PayResult<ReadonlyMap<string, ShiftPay>> {
  return toPayResult(() => {
    const shifts = priceShifts(ledger, getMonthStart(month), getMonthEnd(month));
    return new Map(shifts.map((priced) => [priced.shift.id, toShiftPay(priced)]));
  });
}

/** The counted shifts of `month` and their paid minutes. Needs no rate table. */
export function getMonthHours(
  ledger: PayLedger,
  month: string,
): { shiftCount: number; minutes: number } {
  const shifts = listCountedShifts(ledger, getMonthStart(month), getMonthEnd(month));
  return {
    shiftCount: shifts.length,
    minutes: sumPaidMinutes(shifts),
  };
}
