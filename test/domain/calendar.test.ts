import {
  addMonths,
  getAge,
  getClockMinutes,
  getMonthEnd,
  getWeekday,
  getWeekStart,
  listDates,
  toTime,
} from '@/domain/calendar';

test.each([
  ['2010-08-17', '2026-08-16', 15],
  ['2010-08-17', '2026-08-17', 16],
  ['2008-02-29', '2026-02-27', 17],
  ['2008-02-29', '2026-02-28', 18],
  ['2012-02-29', '2028-02-28', 15],
])('a person born on %s is, on %s, %i years old', (birthDate, date, expectedAge) => {
  expect(getAge(birthDate, date)).toBe(expectedAge);
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
});

test('getMonthEnd accounts for leap years', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

test('getWeekday numbers Sunday as 0', () => {
  expect(getWeekday('2027-01-03')).toBe(0);
});

test('getWeekStart crosses a year boundary', () => {
  expect(getWeekStart('2027-01-02')).toBe('2026-12-27');
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
});

test('getClockMinutes treats an earlier end as the next day', () => {
  expect(getClockMinutes('22:00', '02:00')).toBe(240);
});

test.each([
  [-15, '23:45'],
  [1455, '00:15'],
])('toTime wraps %i minutes to %s', (minutes, expectedTime) => {
  expect(toTime(minutes)).toBe(expectedTime);
});
