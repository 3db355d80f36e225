import { countDays } from '../calendar';
import { fromHundredths, multiplyDecimals, sumDecimals, toHundredths } from '../pay/decimals';
import { accrueYearlyDays } from '../pay/seniority';
import type { PossibleClaim } from '../records/settlement';
import type { SettlementFacts } from './settlementFacts';

/** Accrued days × the day rate × the job fraction, which is at most 1. */
function findConvalescenceClaim(facts: SettlementFacts): PossibleClaim | null {
  const { minMonths, dayRate, daysBySeniorityYear, fullTimeWeeklyHours } =
    facts.table.convalescence;
  if (facts.monthsWorked < minMonths) {
    return null;
  }
  const days = accrueYearlyDays(daysBySeniorityYear, facts.monthsWorked);
  const weeklyHours = Math.min(facts.weeklyHours, fullTimeWeeklyHours);
  const amount = fromHundredths(
    (toHundredths(days) * toHundredths(dayRate) * toHundredths(weeklyHours)) /
      (100 * toHundredths(fullTimeWeeklyHours)),
  );
  return { kind: 'convalescence', amount, days, dayRate, weeklyHours, fullTimeWeeklyHours };
}

function findSeveranceClaim(facts: SettlementFacts): PossibleClaim | null {
  const { answers, hasSeveranceSeniority, monthsWorked, table, severanceAmount: amount } = facts;
  if (answers.reason === 'resigned') {
    return hasSeveranceSeniority ? { kind: 'severanceOnResigning', amount } : null;
  }
  const isJustShort = !hasSeveranceSeniority && monthsWorked >= table.nearSeveranceMonths;
  return isJustShort ? { kind: 'nearSeverance', amount } : null;
}

function findShortJobClaim({
  answers,
  ledger,
  history,
  table,
}: SettlementFacts): PossibleClaim | null {
  const { underDays, vacationPct: pct } = table.shortJob;
  if (countDays(ledger.jobStart, answers.endDate) >= underDays) {
    return null;
  }
  const hourlyLines = history.months.flatMap(({ lines }) =>
    lines.filter((line) => 'minutes' in line),
  );
  const wages = sumDecimals(hourlyLines, (line) => line.amount);
  return { kind: 'shortJob', amount: multiplyDecimals(wages, pct, 100), wages, pct, underDays };
}

export function listPossibleClaims(facts: SettlementFacts): PossibleClaim[] {
  return [findConvalescenceClaim(facts), findSeveranceClaim(facts), findShortJobClaim(facts)]
    .filter((claim) => claim !== null)
    .filter((claim) => claim.amount > 0);
}
