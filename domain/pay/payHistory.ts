import { getMonth, offsetMonth } from '../calendar';
import { sumDecimals } from './decimals';
import type { PayLedger } from './ledger';
import { getMonthPay, type MonthPay } from './monthPay';
import { type PayResult, toPayResult } from './payResult';

export interface PayHistory {
  /** Oldest first. */
  months: MonthPay[];
  totalShortfall: number;
}

/** The months with a counted shift, a leave day or a paid amount, oldest first. */
export function listLoggedMonths(ledger: PayLedger): string[] {
  const months = new Set(ledger.countedShifts.map(({ shift }) => getMonth(shift.date)));
  for (const leave of ledger.leaves) {
    const lastMonth = getMonth(leave.to);
    for (let month = getMonth(leave.from); month < lastMonth; month = offsetMonth(month, 1)) {
      months.add(month);
    }
    months.add(lastMonth);
  }
  for (const [month, { actualPaid }] of ledger.paidAnswersByMonth) {
    if (actualPaid !== null) {
      months.add(month);
    }
  }
  return [...months].sort();
}

export function getPayHistory(ledger: PayLedger): PayHistory {
  const months = listLoggedMonths(ledger).map((month) => getMonthPay(ledger, month));
  return { months, totalShortfall: sumDecimals(months, (monthPay) => monthPay.shortfall) };
}

export function computePayHistory(ledger: PayLedger): PayResult<PayHistory> {
  return toPayResult(() => getPayHistory(ledger));
}
