import { addDays, addMonths, getMonth, getWeekStart } from '../calendar';
import { createPayLedger } from '../pay/ledger';
import { getMonthPay } from '../pay/monthPay';
import type { RateTable } from '../records/rateTable';

/** The second reaches both overtime tiers, the rest day and the night of the starter tables. */
export const SAMPLE_SHIFTS = [
  { weekday: 1, start: '16:00', end: '20:00' },
  { weekday: 5, start: '12:00', end: '23:00' },
] as const;
export type SampleShift = (typeof SAMPLE_SHIFTS)[number];

/** The gross of `shift` under `table`, at the minimum wage for `age` and with full travel pay. */
export function computeSamplePay(table: RateTable, shift: SampleShift, age: number): number {
  const date = addDays(getWeekStart(table.validFrom), 7 + shift.weekday);
  const ledger = createPayLedger({
    rateTables: [table],
    birthDate: addMonths(date, -12 * age),
    log: {
      workplace: {
        startDate: date,
        hourlyWage: 0,
        travelPerDay: table.travelCapPerDay,
        termChanges: [],
        vacationTakenBefore: 0,
      },
      shifts: [{ ...shift, id: 'sample', date, breakMin: 0, clockChangeMin: 0 }],
      leaves: [],
      monthChecks: [],
      settlement: null,
    },
  });
  return getMonthPay(ledger, getMonth(date)).gross;
}
