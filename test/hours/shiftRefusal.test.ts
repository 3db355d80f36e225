import { findShiftRefusal } from '@/domain/shifts/shiftRefusal';
import { createLog, createShift, TODAY } from './logTestUtils';

function findRefusal(candidate, loggedShift) {
  return findShiftRefusal(candidate, createLog({ shifts: [loggedShift] }), TODAY);
}

test.each([
  ['a partial overlap', ['2027-01-05', '10:00', '14:00'], ['2027-01-05', '13:00', '16:00']],
  ['a shift inside another', ['2027-01-05', '13:00', '14:00'], ['2027-01-05', '11:00', '16:00']],
  ['an overlap past midnight', ['2027-01-04', '22:00', '02:00'], ['2027-01-05', '01:00', '03:00']],
  ['an overlap past new year', ['2026-12-31', '22:00', '02:00'], ['2027-01-01', '01:59', '03:00']],
])('refuses %s in either order', (_name, firstTimes, secondTimes) => {
  const first = createShift(...firstTimes);
  const second = createShift(...secondTimes);
  expect(findRefusal(second, first)).toEqual({ kind: 'overlap', shift: first });
  expect(findRefusal(first, second)).toEqual({ kind: 'overlap', shift: second });
});

test('accepts shifts that touch', () => {
  const morning = createShift(TODAY, '09:00', '13:00');
  expect(findRefusal(createShift(TODAY, '13:00', '17:00'), morning)).toBeUndefined();
});

test('does not compare an edited shift with its stored version', () => {
  const stored = createShift(TODAY, '09:00', '13:00');
  expect(findRefusal({ ...stored, end: '14:00' }, stored)).toBeUndefined();
});

test('accepts a shift that starts today and ends tomorrow', () => {
  expect(
    findShiftRefusal(createShift(TODAY, '22:00', '02:00'), createLog(), TODAY),
  ).toBeUndefined();
});

test('refuses a shift that starts tomorrow', () => {
  expect(findShiftRefusal(createShift('2027-01-08'), createLog(), TODAY)).toEqual({
    kind: 'futureDate',
  });
});

test('refuses any shift for a job with a settlement', () => {
  const log = createLog({ settlement: { endDate: '2026-12-31' } });
  expect(findShiftRefusal(createShift('2026-12-01'), log, TODAY)).toEqual({ kind: 'jobEnded' });
});
