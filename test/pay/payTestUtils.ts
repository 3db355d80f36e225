import { payCaseSchema } from '@/dev/payCases/payCaseSchema';
import { createCaseLedger } from '@/dev/payCases/runPayCase';
import { addDays } from '@/domain/calendar';
import { computePayslip } from '@/domain/pay/payslip';
import { computeSettlement } from '@/domain/settlement/settlement';

export const TODAY = '2027-01-07';

/** A ledger for a 17-year-old on 40 an hour since 1 June 2026. `overrides` use the case format. */
export function createLedger({ workplace, ...overrides } = {}) {
  return createCaseLedger(
    payCaseSchema.parse({
      today: TODAY,
      birthDate: '2009-05-10',
      workplace: { startDate: '2026-06-01', hourlyWage: 40, travelPerDay: 0, ...workplace },
      shifts: [],
      ...overrides,
    }),
  );
}

export function getPayslip(month, overrides) {
  return computePayslip(createLedger(overrides), month, TODAY).value;
}

export function getSettlement(answers, overrides) {
  const defaults = { endDate: '2026-11-30', reason: 'resigned', noticeGiven: true };
  return computeSettlement(createLedger(overrides), { ...defaults, ...answers }).value;
}

/** Five hours on each of `count` Mondays from 1 June 2026. The 27th is 30 November. */
export function listMondayShifts(count) {
  return Array.from({ length: count }, (_, week) => [
    addDays('2026-06-01', 7 * week),
    '16:00',
    '21:00',
    0,
  ]);
}
