import { getPayslip, listMondayShifts } from './payTestUtils';

// Mondays up to 28 September give a day value of 30.43.
const shifts = listMondayShifts(18);

test('an illness across two months keeps counting its days', () => {
  const leaves = [{ kind: 'sick', from: '2026-09-29', to: '2026-10-02' }];
  const getSickLine = (month) => getPayslip(month, { shifts, leaves }).lines.at(-1);
  expect(getSickLine('2026-09')).toMatchObject({
    amount: 15.22,
    parts: [{ coveredPcts: [0, 50] }],
  });
  expect(getSickLine('2026-10')).toMatchObject({
    amount: 45.65,
    parts: [{ coveredPcts: [50, 100] }],
  });
});

test('a date recorded in two leaves counts for the one that starts first', () => {
  const leaves = [
    { kind: 'sick', from: '2026-10-02', to: '2026-10-04' },
    { kind: 'vacation', from: '2026-10-01', to: '2026-10-03' },
  ];
  expect(getPayslip('2026-10', { shifts, leaves }).balances).toMatchObject({
    vacation: 4.5,
    sick: 6.5,
  });
});

test('a worked date inside a leave uses no balance', () => {
  const leaves = [{ kind: 'vacation', from: '2026-09-27', to: '2026-09-29' }];
  expect(getPayslip('2026-09', { shifts, leaves }).balances.vacation).toBe(4);
});

test('a second leave is covered only by the whole days that remain', () => {
  const leaves = [
    { kind: 'vacation', from: '2026-10-01', to: '2026-10-05' },
    { kind: 'vacation', from: '2026-10-10', to: '2026-10-14' },
  ];
  expect(getPayslip('2026-10', { shifts, leaves }).lines).toMatchObject([
    { amount: 182.58, parts: [{ days: 5 }, { days: 5, coveredPcts: [100] }] },
  ]);
});

test('vacation taken before the log leaves a later leave uncovered', () => {
  const leaves = [{ kind: 'vacation', from: '2026-10-01', to: '2026-10-02' }];
  const workplace = { vacationTakenBefore: 10 };
  expect(getPayslip('2026-10', { workplace, shifts, leaves }).gross).toBe(0);
});

test('a shift after a leave does not change its day value', () => {
  const leaves = [{ kind: 'vacation', from: '2026-10-01', to: '2026-10-01' }];
  const laterShifts = [...shifts, ['2026-10-02', '08:00', '16:00', 0]];
  expect(getPayslip('2026-10', { shifts: laterShifts, leaves }).lines.at(-1).amount).toBe(30.43);
});
