import { listDraftAlerts, listShiftAlerts } from '@/domain/alerts/shiftAlerts';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';
import { createAlertInput, createLog } from './alertTestUtils';

// This week spans the end of November.
const [SUNDAY, MONDAY, TUESDAY] = ['2026-11-29', '2026-11-30', '2026-12-01'];
const [WEDNESDAY, THURSDAY] = ['2026-12-02', '2026-12-03'];
const [FRIDAY, SATURDAY, NEXT_SUNDAY] = ['2026-12-04', '2026-12-05', '2026-12-06'];

function listLogAlerts(kind, logs, options = {}) {
  const alerts = listShiftAlerts(createAlertInput(logs, options), '2026-11-01', '2026-12-31');
  return alerts.filter((alert) => alert.kind === kind);
}

function listAlerts(kind, shifts, options = {}) {
  return listLogAlerts(kind, [createLog(shifts)], options);
}

describe('night work', () => {
  test.each([
    [15, '16:00', '20:00', 0],
    [15, '16:00', '20:01', 1],
    [15, '08:00', '12:00', 0],
    [15, '07:59', '12:00', 1],
    [16, '18:00', '22:00', 0],
    [16, '18:00', '22:01', 1],
    [17, '06:00', '10:00', 0],
    [17, '05:59', '10:00', 1],
    [18, '22:00', '02:00', 0],
  ])('at %i, %s to %s raises %i', (age, start, end, alertCount) => {
    expect(listAlerts('nightWork', [[MONDAY, start, end]], { age })).toHaveLength(alertCount);
  });

  test('counts the minutes past midnight', () => {
    expect(listAlerts('nightWork', [[MONDAY, '21:00', '01:30']])).toMatchObject([{ minutes: 210 }]);
  });

  test('uses the age on each shift date', () => {
    const shifts = [MONDAY, TUESDAY].map((date) => [date, '17:00', '21:00']);
    expect(listAlerts('nightWork', shifts, { birthDate: '2010-12-01' })).toMatchObject([
      { age: 15, shift: { date: MONDAY } },
    ]);
  });
});

describe('daily hours', () => {
  test.each([
    [MONDAY, '17:45', 0],
    [MONDAY, '17:46', 1],
    [FRIDAY, '16:45', 0],
    [FRIDAY, '16:46', 1],
  ])('on %s, 09:00 to %s with a 45-minute break raises %i', (date, end, alertCount) => {
    expect(listAlerts('dailyHours', [[date, '09:00', end, 45]])).toHaveLength(alertCount);
  });

  test('adds up jobs and marks the shift that passed the limit', () => {
    const logs = [
      createLog([[MONDAY, '15:00', '19:01']]),
      createLog([[MONDAY, '09:00', '13:00']], { id: 'shop' }),
    ];
    expect(listLogAlerts('dailyHours', logs)).toMatchObject([
      { minutes: 481, jobCount: 2, workplace: { id: 'cafe' } },
    ]);
  });

  test('counts a shift that two phones logged once', () => {
    const shift = [MONDAY, '09:00', '14:00'];
    expect(listAlerts('dailyHours', [shift, shift])).toEqual([]);
  });
});

describe('weekly hours', () => {
  const fortyHours = [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY].map((date) => [
    date,
    '09:00',
    '17:00',
  ]);

  test('40 hours raise none', () => {
    expect(listAlerts('weeklyHours', fortyHours)).toEqual([]);
  });

  test('one more minute at another job raises one', () => {
    const logs = [createLog(fortyHours), createLog([[FRIDAY, '09:00', '09:01']], { id: 'shop' })];
    expect(listLogAlerts('weeklyHours', logs)).toMatchObject([
      { minutes: 2401, jobCount: 2, shift: { date: FRIDAY } },
    ]);
  });

  test("December's alerts count the November days of their week", () => {
    const input = createAlertInput([createLog([...fortyHours, [FRIDAY, '09:00', '10:00']])]);
    expect(listShiftAlerts(input, '2026-12-01', '2026-12-31')).toContainEqual(
      expect.objectContaining({ kind: 'weeklyHours', minutes: 2460 }),
    );
  });

  test('the count restarts on Sunday', () => {
    expect(listAlerts('weeklyHours', [...fortyHours, [NEXT_SUNDAY, '09:00', '10:00']])).toEqual([]);
  });
});

describe('missing break', () => {
  test.each([
    [MONDAY, '14:59', 0, 0],
    [MONDAY, '15:00', 0, 1],
    [MONDAY, '16:00', 44, 1],
    [MONDAY, '16:00', 45, 0],
    [FRIDAY, '16:00', 29, 1],
    [FRIDAY, '16:00', 30, 0],
  ])('on %s, 09:00 to %s with a %i-minute break raises %i', (date, end, breakMin, alertCount) => {
    expect(listAlerts('missingBreak', [[date, '09:00', end, breakMin]])).toHaveLength(alertCount);
  });

  test.each([
    ['13:44', 1],
    ['13:45', 0],
  ])('the gap from 13:00 to a second shift at %s raises %i', (secondStart, alertCount) => {
    const shifts = [
      [MONDAY, '09:00', '13:00'],
      [MONDAY, secondStart, '17:00'],
    ];
    expect(listAlerts('missingBreak', shifts)).toHaveLength(alertCount);
  });
});

describe('rest day', () => {
  test.each([
    [FRIDAY, '14:00', '18:00', 0],
    [FRIDAY, '14:00', '18:01', 1],
    [SATURDAY, '19:59', '22:00', 1],
    [SATURDAY, '20:00', '22:00', 0],
  ])('on %s, %s to %s raises %i', (date, start, end, alertCount) => {
    expect(listAlerts('restDay', [[date, start, end]])).toHaveLength(alertCount);
  });

  test("follows the job's own rest window", () => {
    const shifts = [SATURDAY, NEXT_SUNDAY].map((date) => [date, '10:00', '14:00']);
    const log = createLog(shifts, { restWindow: { weekday: 0, eveFrom: '18:00', until: '20:00' } });
    expect(listLogAlerts('restDay', [log])).toMatchObject([{ shift: { date: NEXT_SUNDAY } }]);
  });
});

test('a shift is too young until the 14th birthday', () => {
  const shifts = [MONDAY, TUESDAY].map((date) => [date, '15:00', '17:00']);
  expect(listAlerts('tooYoung', shifts, { birthDate: '2012-12-01' })).toMatchObject([
    { age: 13, shift: { date: MONDAY } },
  ]);
});

test('no youth limit applies from the 18th birthday', () => {
  const input = createAlertInput([createLog([[SATURDAY, '10:00', '23:30']])], {
    birthDate: '2008-12-05',
  });
  expect(listShiftAlerts(input, SATURDAY, SATURDAY)).toEqual([]);
});

test('limits come from the rate table of the shift date', () => {
  const table = STARTER_RATE_TABLES.at(-1);
  const workLimits = { ...table.workLimits, breakAfterHours: 4 };
  const rateTables = [table, { ...table, validFrom: TUESDAY, workLimits }];
  const shifts = [MONDAY, TUESDAY].map((date) => [date, '09:00', '14:00']);
  expect(listAlerts('missingBreak', shifts, { rateTables })).toMatchObject([
    { afterHours: 4, shift: { date: TUESDAY } },
  ]);
});

test('a date with no rate table has no alerts', () => {
  expect(listAlerts('nightWork', [[MONDAY, '21:00', '23:00']], { rateTables: [] })).toEqual([]);
});

test('only shifts in the requested range are reported', () => {
  const log = createLog([MONDAY, TUESDAY, WEDNESDAY].map((date) => [date, '21:00', '23:00']));
  expect(listShiftAlerts(createAlertInput([log]), TUESDAY, TUESDAY)).toMatchObject([
    { shift: { date: TUESDAY } },
  ]);
});

describe('a draft', () => {
  const log = createLog([[MONDAY, '09:00', '14:00']]);
  const draft = { ...log.shifts[0], workplaceId: 'cafe', start: '15:00', end: '20:00' };

  test('adds to the logged hours when it is new', () => {
    expect(listDraftAlerts(createAlertInput([log]), { ...draft, id: 'new' })).toMatchObject([
      { kind: 'dailyHours', minutes: 600 },
    ]);
  });

  test('replaces the shift that it edits', () => {
    expect(listDraftAlerts(createAlertInput([log]), draft)).toEqual([]);
  });
});
