import { getDayValue, getYearAverages } from '../pay/averages';
import { type Balances, getBalances } from '../pay/balances';
import { multiplyDecimals } from '../pay/decimals';
import type { PayLedger } from '../pay/ledger';
import { getPayHistory, type PayHistory } from '../pay/payHistory';
import { requireRateTable } from '../pay/payResult';
import { MONTHS_PER_YEAR } from '../pay/seniority';
import type { RateTable } from '../records/rateTable';
import type { Average, SettlementAnswers } from '../records/settlement';

/** The figures as of the end date, which the lines, notes and possible claims share. */
export interface SettlementFacts {
  answers: SettlementAnswers;
  ledger: PayLedger;
  table: RateTable;
  history: PayHistory;
  monthsWorked: number;
  balances: Balances;
  vacationDayValue: Average;
  monthlyPay: Average;
  weeklyHours: number;
  noticeDays: number;
  hasSeveranceSeniority: boolean;
  /** What severance comes to, whether or not it is due. */
  severanceAmount: number;
}

function countNoticeDays(table: RateTable, months: number): number {
  const step = table.noticeSteps.findLast(({ fromMonths }) => fromMonths <= months);
  if (!step) {
    return 0;
  }
  const { days, fromMonths, plusOneEveryMonths } = step;
  return days + (plusOneEveryMonths ? Math.floor((months - fromMonths) / plusOneEveryMonths) : 0);
}

export function getSettlementFacts(ledger: PayLedger, answers: SettlementAnswers): SettlementFacts {
  const { endDate } = answers;
  const table = requireRateTable(ledger.rateTables, endDate);
  const history = getPayHistory(ledger);
  const monthsWorked = ledger.countSeniorityMonths(endDate);
  const { monthlyPay, weeklyHours } = getYearAverages(ledger, endDate);
  return {
    answers,
    ledger,
    table,
    history,
    monthsWorked,
    balances: getBalances(ledger, endDate),
    vacationDayValue: getDayValue(ledger, endDate, table.dayValueBasis),
    monthlyPay,
    weeklyHours,
    noticeDays: countNoticeDays(table, monthsWorked),
    hasSeveranceSeniority: monthsWorked >= table.severanceMinMonths,
    severanceAmount: multiplyDecimals(monthlyPay.value, monthsWorked, MONTHS_PER_YEAR),
  };
}
