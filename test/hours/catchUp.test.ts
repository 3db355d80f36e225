import { WEEKDAYS } from '@/domain/calendar';
import { listCatchUpDays, listIncludedDates, suggestCatchUpRange } from '@/domain/shifts/catchUp';
import { createLeave, createLog, createShift, TODAY } from './logTestUtils';

const MONDAYS = {
  weekdays: [1],
  start: '16:00',
  end: '20:00',
  from: '2026-11-02',
  to: '2026-11-16',
};

function listConflicts(pattern, records) {
  return listCatchUpDays(pattern, createLog(records)).map((day) => day.conflict);
}

test('lists the chosen weekdays, including both ends of the range', () => {
  const days = listCatchUpDays({ ...MONDAYS, weekdays: [3, 1], to: '2026-11-09' }, createLog());
  expect(days.map((day) => day.date)).toEqual(['2026-11-02', '2026-11-04', '2026-11-09']);
});

test('skips a date that has a shift at other hours', () => {
  const shifts = [createShift('2026-11-09', '08:00', '10:00')];
  expect(listConflicts(MONDAYS, { shifts })).toEqual([null, 'shift', null]);
});

test('skips a date whose hours run into a shift after the range', () => {
  const shifts = [createShift('2026-11-17', '01:00', '05:00')];
  expect(listConflicts({ ...MONDAYS, end: '02:00' }, { shifts })).toEqual([null, null, 'shift']);
});

test('skips a date inside a leave', () => {
  const leaves = [createLeave('2026-10-30', '2026-11-03')];
  expect(listConflicts(MONDAYS, { leaves })).toEqual(['leave', null, null]);
});

test('includes neither conflicting nor excluded dates', () => {
  const days = listCatchUpDays(MONDAYS, createLog({ shifts: [createShift('2026-11-09')] }));
  expect(listIncludedDates(days, ['2026-11-02'])).toEqual(['2026-11-16']);
});

test.each([
  ['at the limit', '2025-11-16', 366],
  ['over the limit', '2025-11-15', 0],
  ['reversed', '2026-12-01', 0],
])('a range that is %s (from %s) has %i days', (_name, from, expectedCount) => {
  expect(listCatchUpDays({ ...MONDAYS, weekdays: WEEKDAYS, from }, createLog())).toHaveLength(
    expectedCount,
  );
});

describe('the suggested range', () => {
  test('covers the gap between the start date and the first shift', () => {
    const log = createLog({ shifts: [createShift('2026-12-01')] });
    expect(suggestCatchUpRange(log, TODAY)).toEqual({ from: '2026-06-01', to: '2026-11-30' });
  });

  test('stays within the limit for an old job', () => {
    const log = createLog({ startDate: '2024-06-01' });
    expect(suggestCatchUpRange(log, TODAY)).toEqual({ from: '2026-01-06', to: '2027-01-06' });
  });

  test('is not reversed for a job that starts today', () => {
    const log = createLog({ startDate: TODAY });
    expect(suggestCatchUpRange(log, TODAY)).toEqual({ from: '2027-01-06', to: '2027-01-06' });
  });
});
