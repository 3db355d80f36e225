import { sumBy, sumDecimals } from '../pay/decimals';
import type { PayLedger } from '../pay/ledger';
import { type PayResult, toPayResult } from '../pay/payResult';
import type { SettlementAnswers, SettlementStatement } from '../records/settlement';
import { listPossibleClaims } from './possibleClaims';
import { getSettlementFacts } from './settlementFacts';
import { listSettlementLines } from './settlementLines';
import { listSettlementNotes } from './settlementNotes';

export function computeSettlement(
  ledger: PayLedger,
  answers: SettlementAnswers,
): PayResult<SettlementStatement> {
  return toPayResult(() => {
    const facts = getSettlementFacts(ledger, answers);
    const lines = listSettlementLines(facts);
    return {
      endDate: answers.endDate,
      reason: answers.reason,
      noticeGiven: answers.noticeGiven,
      lines,
      total: sumDecimals(lines, (line) => line.amount),
      monthsWorked: facts.monthsWorked,
      minutesWorked: sumBy(facts.history.months, (monthPay) => monthPay.minutes),
      notes: listSettlementNotes(facts),
      possibleClaims: listPossibleClaims(facts),
    };
  });
}

/** The months that `statement` claims in full only because they have no paid amount. */
export function listAssumedUnpaidMonths(statement: SettlementStatement): string[] {
  return statement.lines.flatMap(({ working }) =>
    working?.kind === 'unpaidWages' ? working.months.map(({ month }) => month) : [],
  );
}

function serializeFigures({ lines, monthsWorked, minutesWorked }: SettlementStatement): string {
  const amounts = lines.map(({ label, amount }) => [label, amount]);
  return JSON.stringify([amounts, monthsWorked, minutesWorked]);
}

/** The settlement as the current records give it, when its figures differ from `saved`. */
export function findRevisedSettlement(
  ledger: PayLedger,
  saved: SettlementStatement,
): SettlementStatement | null {
  const current = computeSettlement(ledger, saved);
  return current.status === 'ok' && serializeFigures(current.value) !== serializeFigures(saved)
    ? current.value
    : null;
}
