import { getDayValue } from '../pay/averages';
import { multiplyDecimals, subtractDecimals, sumDecimals } from '../pay/decimals';
import { isUnanswered, type MonthPay } from '../pay/monthPay';
import { createTravelLine } from '../pay/shiftLines';
import type { SettlementLine, SettlementWorking } from '../records/settlement';
import type { SettlementFacts } from './settlementFacts';

function createLine(amount: number, working: SettlementWorking): SettlementLine {
  return { label: working.kind, amount, working };
}

function getUnpaidWagesLine(unpaidMonths: MonthPay[]): SettlementLine {
  const months = unpaidMonths.map(({ month, lines }) => ({
    month,
    amount: sumDecimals(lines, (line) => (line.kind === 'travel' ? 0 : line.amount)),
  }));
  return createLine(
    sumDecimals(months, ({ amount }) => amount),
    { kind: 'unpaidWages', months },
  );
}

function getTravelLine(unpaidMonths: MonthPay[]): SettlementLine {
  const { amount, parts } = createTravelLine(
    unpaidMonths.flatMap(({ lines }) => lines.find((line) => line.kind === 'travel')?.parts ?? []),
  );
  return createLine(amount, { kind: 'travel', parts });
}

function findShortfallLine({ history }: SettlementFacts): SettlementLine | null {
  const months = history.months
    .filter(({ shortfall }) => shortfall > 0)
    .map(({ month, gross, shortfall }) => ({
      month,
      gross,
      paid: subtractDecimals(gross, shortfall),
    }));
  return months.length > 0
    ? createLine(history.totalShortfall, { kind: 'shortfall', months })
    : null;
}

function getVacationLine({
  balances,
  vacationDayValue: dayValue,
}: SettlementFacts): SettlementLine {
  const days = Math.max(0, balances.vacation);
  return createLine(multiplyDecimals(days, dayValue.value), { kind: 'vacation', days, dayValue });
}

function findNoticeLine({
  answers,
  ledger,
  noticeDays: days,
}: SettlementFacts): SettlementLine | null {
  if (answers.reason !== 'fired' || answers.noticeGiven) {
    return null;
  }
  const dayValue = getDayValue(ledger, answers.endDate, 'calendarDays');
  return createLine(multiplyDecimals(days, dayValue.value), { kind: 'notice', days, dayValue });
}

function findSeveranceLine(facts: SettlementFacts): SettlementLine | null {
  if (facts.answers.reason !== 'fired' || !facts.hasSeveranceSeniority) {
    return null;
  }
  const { severanceAmount, monthsWorked, monthlyPay } = facts;
  return createLine(severanceAmount, { kind: 'severance', months: monthsWorked, monthlyPay });
}

export function listSettlementLines(facts: SettlementFacts): SettlementLine[] {
  const unpaidMonths = facts.history.months.filter(isUnanswered);
  return [
    getUnpaidWagesLine(unpaidMonths),
    findShortfallLine(facts),
    getVacationLine(facts),
    findNoticeLine(facts),
    findSeveranceLine(facts),
    getTravelLine(unpaidMonths),
  ].filter((line) => line !== null);
}
