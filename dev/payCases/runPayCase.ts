import { sumDecimals } from '@/domain/pay/decimals';
import { createPayLedger, type PayLedger } from '@/domain/pay/ledger';
import { computePayslip, type Payslip } from '@/domain/pay/payslip';
import type { SettlementStatement } from '@/domain/records/settlement';
import { getEarliestEndDate } from '@/domain/settlement/endDate';
import { computeSettlement } from '@/domain/settlement/settlement';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';
import type { PayCase } from './payCaseSchema';

export function createCaseLedger(payCase: PayCase): PayLedger {
  const { birthDate, workplace, shifts, leaves, actualPaid, paidInFull, rates } = payCase;
  const answeredMonths = new Set([...Object.keys(actualPaid), ...paidInFull]);
  return createPayLedger({
    birthDate,
    rateTables: STARTER_RATE_TABLES.map((table) => ({ ...table, ...rates })),
    log: {
      workplace,
      shifts: shifts.map((shift, index) => ({ ...shift, id: String(index) })),
      leaves,
      monthChecks: [...answeredMonths].map((month) => ({
        month,
        actualPaid: actualPaid[month] ?? null,
        paidInFull: paidInFull.includes(month),
      })),
      settlement: null,
    },
  });
}

function summarizePayslip(payslip: Payslip): object {
  const paidLines = payslip.lines.filter((line) => line.amount > 0);
  const sumKind = (kind: string): number =>
    sumDecimals(paidLines, (line) => (line.kind === kind ? line.amount : 0));
  return {
    minutes: payslip.minutes,
    lines: Object.fromEntries(paidLines.map(({ kind }) => [kind, sumKind(kind)])),
    gross: payslip.gross,
    difference: payslip.difference,
    vacationBalance: payslip.balances.vacation,
    sickBalance: payslip.balances.sick,
    warnings: payslip.warnings.map((warning) => warning.kind).sort(),
  };
}

function summarizeSettlement({ monthsWorked, lines, total }: SettlementStatement): object {
  const amounts = Object.fromEntries(lines.map(({ label, amount }) => [label, amount]));
  return { monthsWorked, lines: amounts, total };
}

/** The case's result, in the shape of its `expect` field. */
export function runPayCase(payCase: PayCase): object | 'ratesUnavailable' {
  const { payslip: month, settlement: answers, today } = payCase;
  const ledger = createCaseLedger(payCase);
  if (month && !answers) {
    const result = computePayslip(ledger, month, today);
    return result.status === 'ok' ? summarizePayslip(result.value) : result.status;
  }
  if (answers && !month) {
    const earliest = getEarliestEndDate(ledger);
    if (answers.endDate < earliest || answers.endDate > today) {
      throw new Error(
        `settlement.endDate: expected ${earliest} to ${today}, received ${answers.endDate}`,
      );
    }
    const result = computeSettlement(ledger, answers);
    return result.status === 'ok' ? summarizeSettlement(result.value) : result.status;
  }
  throw new Error('expected exactly one of "payslip" and "settlement"');
}
