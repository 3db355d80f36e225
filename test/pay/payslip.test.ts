import { computePayHistory } from '@/domain/pay/payHistory';
import { computePayslip } from '@/domain/pay/payslip';
import { countMonths } from '@/domain/pay/seniority';
import { computeShiftPay, getMonthHours } from '@/domain/pay/shiftPay';
import { createLedger, getPayslip, listMondayShifts, TODAY } from './payTestUtils';

const FRIDAY_NIGHT = [['2026-06-05', '21:00', '00:00', 0]];

test.each([
  ['2026-03-15', '2026-06-14', 3],
  ['2026-01-31', '2026-02-27', 1],
  ['2026-01-31', '2026-02-28', 1.03],
  ['2026-06-01', '2026-06-01', 0.03],
  ['2026-06-01', '2026-05-01', 0],
])('%s to %s is %d months', (from, to, expected) => {
  expect(countMonths(from, to)).toBe(expected);
});

test('lines are split by rate and by overtime tier', () => {
  const { lines } = getPayslip('2026-06', {
    workplace: { termChanges: [{ from: '2026-06-15', hourlyWage: 50, travelPerDay: 0 }] },
    shifts: [
      ['2026-06-01', '08:00', '19:00', 0],
      ['2026-06-15', '08:00', '10:00', 0],
    ],
  });
  expect(lines).toEqual([
    { kind: 'base', minutes: 480, rate: 40, pct: 100, amount: 320 },
    { kind: 'base', minutes: 120, rate: 50, pct: 100, amount: 100 },
    { kind: 'overtime', minutes: 120, rate: 40, pct: 125, amount: 100 },
    { kind: 'overtime', minutes: 60, rate: 40, pct: 150, amount: 60 },
  ]);
});

test.each([
  [75, { base: 180, restDay: 60, night: 120 }],
  [50, { base: 180, restDay: 180 }],
])('with nightPct %i against restDayPct 50, shared minutes split as %j', (nightPct, expected) => {
  const { lines } = getPayslip('2026-06', { shifts: FRIDAY_NIGHT, rates: { nightPct } });
  expect(Object.fromEntries(lines.map(({ kind, minutes }) => [kind, minutes]))).toEqual(expected);
});

test('a 29 February birthday raises the minimum on 28 February', () => {
  const { lines } = getPayslip('2025-02', {
    birthDate: '2008-02-29',
    workplace: { hourlyWage: 10 },
    rates: {
      youthMinWageByAge: [
        { age: 16, hourly: 20 },
        { age: 17, hourly: 30 },
      ],
    },
    shifts: [
      ['2025-02-27', '10:00', '11:00', 0],
      ['2025-02-28', '10:00', '11:00', 0],
    ],
  });
  expect(lines.map((line) => line.rate)).toEqual([20, 30]);
});

test('a wage equal to the minimum gives no warning', () => {
  const overrides = { workplace: { hourlyWage: 30.92 }, shifts: listMondayShifts(1) };
  expect(getPayslip('2026-06', overrides).warnings).toEqual([]);
});

test('a trial shift before startDate starts the accrual', () => {
  const shifts = [['2026-05-01', '10:00', '12:00', 0]];
  expect(getPayslip('2026-06', { shifts }).balances.vacation).toBe(3);
});

test("the current month's balances are as of today", () => {
  expect(getPayslip('2027-01').balances).toEqual({ asOf: TODAY, vacation: 10.85, sick: 10.85 });
});

test("balances stop at the job's end", () => {
  const { balances } = getPayslip('2026-07', { workplace: { endDate: '2026-06-15' } });
  expect(balances).toEqual({ asOf: '2026-06-15', vacation: 0.75, sick: 0.75 });
});

test('a paid amount of 0 is a shortfall of the whole gross', () => {
  const overrides = { shifts: listMondayShifts(1), actualPaid: { '2026-06': 0 } };
  expect(getPayslip('2026-06', overrides)).toMatchObject({ difference: -200, shortfall: 200 });
});

describe('a shift before the first rate table', () => {
  const ledger = createLedger({
    shifts: [['2023-03-20', '10:00', '14:00', 0], ...listMondayShifts(1)],
  });

  test('is named by the result', () => {
    expect(computePayslip(ledger, '2023-03', TODAY)).toEqual({
      status: 'ratesUnavailable',
      date: '2023-03-20',
    });
  });

  test('does not block a later month', () => {
    expect(computePayslip(ledger, '2026-06', TODAY).value.gross).toBe(200);
  });

  test('still counts as hours', () => {
    expect(getMonthHours(ledger, '2023-03')).toEqual({ shiftCount: 1, minutes: 240 });
  });
});

test("a split day's first shift carries the travel and its second the overtime", () => {
  const ledger = createLedger({
    workplace: { travelPerDay: 12 },
    shifts: [
      ['2026-06-01', '08:00', '13:00', 0],
      ['2026-06-01', '18:00', '23:00', 0],
    ],
  });
  expect([...computeShiftPay(ledger, '2026-06').value.values()]).toEqual([
    { amount: 212, hasOvertime: false, hasRestDay: false, hasNight: false },
    { amount: 220, hasOvertime: true, hasRestDay: false, hasNight: false },
  ]);
});

test.each([
  [0, false],
  [25, true],
])('with nightPct %i a late shift is flagged as night pay: %s', (nightPct, expected) => {
  const ledger = createLedger({
    rates: { nightPct },
    shifts: [['2026-06-01', '18:00', '23:00', 0]],
  });
  expect(computeShiftPay(ledger, '2026-06').value.get('0').hasNight).toBe(expected);
});

test('the total shortfall leaves out overpaid, unanswered and paid-in-full months', () => {
  const ledger = createLedger({
    shifts: listMondayShifts(18),
    actualPaid: { '2026-06': 900, '2026-07': 850, '2026-08': 700 },
    paidInFull: ['2026-08'],
  });
  expect(computePayHistory(ledger).value.totalShortfall).toBe(100);
});
