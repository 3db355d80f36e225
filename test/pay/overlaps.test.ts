import { findOverlappingShift } from '@/domain/pay/overlaps';
import { getPayslip } from './payTestUtils';

function parseShift(text) {
  const [date, start, end] = text.split(' ');
  return { date, start, end };
}

test.each([
  ['2026-06-01 09:00 13:00', '2026-06-01 13:00 17:00', false],
  ['2026-06-01 13:00 14:00', '2026-06-01 11:00 16:00', true],
  ['2026-06-30 22:00 02:00', '2026-07-01 01:00 03:00', true],
  ['2026-06-30 22:00 02:00', '2026-07-01 02:00 05:00', false],
  ['2026-06-30 22:00 02:00', '2026-06-30 01:00 03:00', false],
])('%s and %s overlap in either order: %s', (firstText, secondText, expected) => {
  const [first, second] = [firstText, secondText].map(parseShift);
  expect(findOverlappingShift(first, [second]) === second).toBe(expected);
  expect(findOverlappingShift(second, [first]) === first).toBe(expected);
});

test('a shift that overlaps only an excluded shift is paid', () => {
  const shifts = [
    ['2026-06-01', '08:00', '10:00', 0],
    ['2026-06-01', '09:00', '13:00', 0],
    ['2026-06-01', '12:00', '14:00', 0],
  ];
  expect(getPayslip('2026-06', { shifts }).minutes).toBe(240);
});

test('an overlap across a month boundary warns in the month of the excluded shift', () => {
  const shifts = [
    ['2026-06-30', '22:00', '02:00', 0],
    ['2026-07-01', '01:00', '03:00', 0],
  ];
  expect(getPayslip('2026-06', { shifts }).warnings).toEqual([]);
  expect(getPayslip('2026-07', { shifts }).warnings).toEqual([{ kind: 'overlap', shiftCount: 1 }]);
});

test('of two shifts with equal times, the one with the shorter break counts', () => {
  const shifts = [
    ['2026-06-01', '08:00', '12:00', 30],
    ['2026-06-01', '08:00', '12:00', 0],
  ];
  expect(getPayslip('2026-06', { shifts }).minutes).toBe(240);
});
