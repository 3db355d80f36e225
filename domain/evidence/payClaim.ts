import { sumDecimals } from '../pay/decimals';
import type { PayLedger } from '../pay/ledger';
import { getMonthPay, type MonthPay } from '../pay/monthPay';
import { type PayResult, toPayResult } from '../pay/payResult';
import type { SettlementLine } from '../records/settlement';

/** The settlement lines that do not depend on months being assumed unpaid. */
const END_OF_WORK_LABELS = ['vacation', 'notice', 'severance'];

/** What a message to the employer asks for. Months only assumed unpaid are never part of it. */
export interface PayClaim {
  shortMonths: MonthPay[];
  endOfWorkLines: SettlementLine[];
  total: number;
}

/** The claim for `month`, or without it for the whole job and its `settlementLines`. */
export function computePayClaim(
  ledger: PayLedger,
  settlementLines: readonly SettlementLine[],
  month?: string,
): PayResult<PayClaim> {
  return toPayResult(() => {
    const months = month ? [month] : [...ledger.paidAnswersByMonth.keys()].sort();
    const shortMonths = months
      .map((answeredMonth) => getMonthPay(ledger, answeredMonth))
      .filter((monthPay) => monthPay.shortfall > 0);
    const endOfWorkLines = month
      ? []
      : settlementLines.filter(
          (line) => END_OF_WORK_LABELS.includes(line.label) && line.amount > 0,
        );
    const amounts = [
      ...shortMonths.map((monthPay) => monthPay.shortfall),
      ...endOfWorkLines.map((line) => line.amount),
    ];
    return { shortMonths, endOfWorkLines, total: sumDecimals(amounts, (amount) => amount) };
  });
}
