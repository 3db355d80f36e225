import { findUsualShift } from '@/domain/shifts/usualShift';

const MONDAY = '2026-11-30';
const EVENING = { start: '17:00', end: '22:00', breakMin: 0 };
const MORNING = { start: '09:00', end: '15:00', breakMin: 30 };

function createShifts(timesByDate) {
  return Object.entries(timesByDate).map(([date, times]) => ({ date, ...times }));
}

test('an empty log has no usual shift', () => {
  expect(findUsualShift([], MONDAY)).toBeUndefined();
});

test('the same weekday wins over the last shift', () => {
  const shifts = createShifts({ '2026-11-23': EVENING, '2026-11-27': MORNING });
  expect(findUsualShift(shifts, MONDAY)).toEqual(EVENING);
});

test('a weekday that was never worked takes the last shift', () => {
  const shifts = createShifts({ '2026-11-24': EVENING, '2026-11-27': MORNING });
  expect(findUsualShift(shifts, MONDAY)).toEqual(MORNING);
});

test('one unusual week does not change the usual shift', () => {
  const shifts = createShifts({
    '2026-11-09': EVENING,
    '2026-11-16': EVENING,
    '2026-11-23': MORNING,
  });
  expect(findUsualShift(shifts, MONDAY)).toEqual(EVENING);
});

test('a tie goes to the later week', () => {
  const shifts = createShifts({ '2026-11-16': EVENING, '2026-11-23': MORNING });
  expect(findUsualShift(shifts, MONDAY)).toEqual(MORNING);
});

test('a schedule from months ago does not outnumber the recent one', () => {
  const shifts = createShifts({
    '2026-08-03': MORNING,
    '2026-08-10': MORNING,
    '2026-11-23': EVENING,
  });
  expect(findUsualShift(shifts, MONDAY)).toEqual(EVENING);
});

test('the weekly pattern outlasts a pause in the log', () => {
  const shifts = createShifts({ '2026-08-03': EVENING, '2026-08-07': MORNING });
  expect(findUsualShift(shifts, MONDAY)).toEqual(EVENING);
});

test('a past date ignores the shifts after it', () => {
  const shifts = createShifts({
    '2026-11-02': MORNING,
    '2026-11-16': EVENING,
    '2026-11-23': EVENING,
  });
  expect(findUsualShift(shifts, '2026-11-09')).toEqual(MORNING);
});

test('a date before the log takes the first shift', () => {
  const shifts = createShifts({ '2026-11-17': MORNING, '2026-11-24': EVENING });
  expect(findUsualShift(shifts, '2026-11-09')).toEqual(MORNING);
});
