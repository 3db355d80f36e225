import { getMonthToCheck, isMonthCheckDue, isPayExpected } from '@/domain/alerts/monthCheckDue';
import { createLog } from './alertTestUtils';

const DECEMBER_SHIFTS = [['2026-12-31', '17:00', '22:00']];

test('from the 1st, the month to check is the one before', () => {
  expect(getMonthToCheck('2027-01-01')).toBe('2026-12');
});

test('a month with no shifts needs no check', () => {
  expect(isMonthCheckDue(createLog(DECEMBER_SHIFTS), '2026-11')).toBe(false);
});

test.each([
  ['an amount for another month', { month: '2026-11', actualPaid: 500 }, true],
  ['a blank amount', {}, true],
  ['an amount of 0', { actualPaid: 0 }, false],
  ['paidInFull and no amount', { paidInFull: true }, false],
])('with %s (%j), the check is due: %s', (_name, answer, isDue) => {
  const monthChecks = [{ month: '2026-12', actualPaid: null, paidInFull: false, ...answer }];
  expect(isMonthCheckDue({ ...createLog(DECEMBER_SHIFTS), monthChecks }, '2026-12')).toBe(isDue);
});

test.each([
  ['2027-01-31', true],
  ['2027-02-01', false],
])('on %s, pay is expected from a job that ended in December: %s', (today, isExpected) => {
  expect(isPayExpected(createLog(DECEMBER_SHIFTS, { status: 'ended' }), today)).toBe(isExpected);
});
