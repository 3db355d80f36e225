import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';

/** `shifts` are `[date, start, end, breakMin?]`. */
export function createLog(shifts, workplace = {}) {
  const workplaceId = workplace.id ?? 'cafe';
  return {
    workplace: {
      id: workplaceId,
      status: 'active',
      hourlyWage: 40,
      travelPerDay: 0,
      termChanges: [],
      ...workplace,
    },
    shifts: shifts.map(([date, start, end, breakMin = 0], index) => ({
      id: `${workplaceId}-${index}`,
      date,
      start,
      end,
      breakMin,
      clockChangeMin: 0,
    })),
    monthChecks: [],
  };
}

/** By default the user is `age` from 10 May 2026 to 9 May 2027. */
export function createAlertInput(logs, { age = 17, ...overrides } = {}) {
  return { logs, birthDate: `${2026 - age}-05-10`, rateTables: STARTER_RATE_TABLES, ...overrides };
}
