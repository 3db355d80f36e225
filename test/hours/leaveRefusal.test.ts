import { findLeaveRefusal } from '@/domain/leaves/leaveRefusal';
import { createLeave, createLog, createShift, TODAY } from './logTestUtils';

const storedLeave = createLeave('2026-12-20', '2026-12-22');
const log = createLog({
  shifts: [createShift('2026-12-01'), createShift('2026-12-10')],
  leaves: [storedLeave],
});

test.each([
  ['2027-01-07', '2027-01-08', { kind: 'futureDate' }],
  ['2026-11-29', '2026-11-30', { kind: 'beforeFirstShift', date: '2026-12-01' }],
  ['2026-12-08', '2026-12-10', { kind: 'overlapsShift', date: '2026-12-10' }],
  ['2026-12-18', '2026-12-25', { kind: 'overlapsLeave', date: '2026-12-20' }],
  ['2026-12-22', '2026-12-23', { kind: 'overlapsLeave', date: '2026-12-22' }],
])('refuses %s to %s with %j', (from, to, expected) => {
  expect(findLeaveRefusal({ from, to }, log, TODAY)).toEqual(expected);
});

test.each([
  ['between two shifts', '2026-12-02', '2026-12-09'],
  ['adjacent to another leave', '2026-12-23', '2026-12-24'],
  ['today', TODAY, TODAY],
])('accepts a leave %s', (_name, from, to) => {
  expect(findLeaveRefusal({ from, to }, log, TODAY)).toBeUndefined();
});

test('does not compare an edited leave with its stored version', () => {
  expect(findLeaveRefusal({ ...storedLeave, to: '2026-12-23' }, log, TODAY)).toBeUndefined();
});

test('refuses a leave for a job with no shifts', () => {
  expect(findLeaveRefusal(storedLeave, createLog(), TODAY)).toEqual({ kind: 'noShifts' });
});

test('refuses a leave for a job with a settlement', () => {
  const endedLog = { ...log, settlement: { endDate: TODAY } };
  expect(findLeaveRefusal(storedLeave, endedLog, TODAY)).toEqual({ kind: 'jobEnded' });
});
