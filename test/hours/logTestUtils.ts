export const TODAY = '2027-01-07';

export function createShift(date, start = '16:00', end = '20:00', overrides = {}) {
  return { id: `${date} ${start}`, date, start, end, breakMin: 0, clockChangeMin: 0, ...overrides };
}

export function createLeave(from, to) {
  return { id: `leave ${from}`, kind: 'vacation', from, to };
}

export function createLog({ startDate = '2026-06-01', ...overrides } = {}) {
  return {
    workplace: { startDate, hourlyWage: 40, travelPerDay: 0, termChanges: [] },
    shifts: [],
    leaves: [],
    monthChecks: [],
    settlement: null,
    ...overrides,
  };
}
