import { endBreak, isClockForgotten, toClockedTimes } from '@/store/records/clockTimes';

/** Parses `localTime` in the time zone of the test run. */
function toTimestamp(localTime) {
  return new Date(localTime).getTime();
}

const CLOCK = { startedAt: toTimestamp('2026-12-07T17:00:45'), breakStartedAt: null, breakMs: 0 };

test('a shift that ends after midnight belongs to its start date', () => {
  expect(toClockedTimes(CLOCK, toTimestamp('2026-12-08T00:30:10'))).toEqual({
    date: '2026-12-07',
    start: '17:00',
    end: '00:30',
    breakMin: 0,
  });
});

test('a running break adds to the finished ones', () => {
  const clock = { ...CLOCK, breakMs: 10 * 60_000, breakStartedAt: toTimestamp('2026-12-07T20:00') };
  expect(toClockedTimes(clock, toTimestamp('2026-12-07T20:20')).breakMin).toBe(30);
});

test('a break is never negative after the time is set back', () => {
  const clock = { ...CLOCK, breakStartedAt: toTimestamp('2026-12-07T20:00') };
  expect(endBreak(clock, toTimestamp('2026-12-07T19:00'))).toEqual(CLOCK);
});

test.each([
  ['2026-12-07T16:59', true],
  ['2026-12-07T17:00', false],
  ['2026-12-08T03:00', false],
  ['2026-12-08T03:01', true],
  ['2026-12-08T22:00', true],
])('at %s, a clock started at 17:00 counts as forgotten: %s', (now, isForgotten) => {
  expect(isClockForgotten(CLOCK, toTimestamp(now))).toBe(isForgotten);
});
