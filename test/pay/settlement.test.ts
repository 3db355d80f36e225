import { getEarliestEndDate } from '@/domain/settlement/endDate';
import {
  computeSettlement,
  findRevisedSettlement,
  listAssumedUnpaidMonths,
} from '@/domain/settlement/settlement';
import { createLedger, getSettlement, listMondayShifts } from './payTestUtils';

// Five hours a week until 30 November 2026: 28.57 a day and 869.05 a month.
const shifts = listMondayShifts(27);
const FIRED = { reason: 'fired', noticeGiven: false };
const RESIGNED = { reason: 'resigned', noticeGiven: true };

function settleJobSince(startDate, answers) {
  return getSettlement(answers, { workplace: { startDate }, shifts });
}

function findLine(statement, label) {
  return statement.lines.find((line) => line.label === label);
}

describe('lines', () => {
  test.each([
    ['2025-12-02', 11],
    ['2025-12-01', 14],
    ['2024-12-02', 19],
    ['2024-12-01', 21],
    ['2023-06-01', 30],
  ])('a job since %s has %i notice days', (startDate, expectedDays) => {
    expect(findLine(settleJobSince(startDate, FIRED), 'notice').working.days).toBe(expectedDays);
  });

  test('notice pay divides by calendar days whatever the dayValueBasis', () => {
    const statement = getSettlement(FIRED, { shifts, rates: { dayValueBasis: 'workedDays' } });
    expect(findLine(statement, 'notice').amount).toBe(171.42);
  });

  test('a negative vacation balance deducts nothing', () => {
    const statement = getSettlement(RESIGNED, { workplace: { vacationTakenBefore: 20 }, shifts });
    expect(findLine(statement, 'vacation').amount).toBe(0);
  });

  test('only months with no answer are assumed unpaid', () => {
    const statement = getSettlement(RESIGNED, {
      shifts,
      actualPaid: { '2026-06': 0, '2026-07': 800 },
      paidInFull: ['2026-08', '2026-10'],
    });
    expect(listAssumedUnpaidMonths(statement)).toEqual(['2026-09', '2026-11']);
  });

  test('a shift with no rate table gives no total', () => {
    const ledger = createLedger({ shifts: [['2023-03-20', '10:00', '14:00', 0], ...shifts] });
    expect(computeSettlement(ledger, { ...FIRED, endDate: '2026-11-30' })).toEqual({
      status: 'ratesUnavailable',
      date: '2023-03-20',
    });
  });
});

describe('notes', () => {
  test.each([
    [{ kind: 'severanceTooEarly', minMonths: 12, months: 7 }, '2026-05-01', FIRED],
    [{ kind: 'severanceNeedsDismissal' }, '2025-12-01', RESIGNED],
    [{ kind: 'noticeReceived' }, '2026-06-01', { ...FIRED, noticeGiven: true }],
    [{ kind: 'noticeNeedsDismissal' }, '2026-06-01', RESIGNED],
    [{ kind: 'resignedWithoutNotice', days: 6 }, '2026-06-01', { ...RESIGNED, noticeGiven: false }],
    [{ kind: 'sickDaysNotPaidOut', days: 9 }, '2026-06-01', RESIGNED],
  ])('include %j for a job since %s ended as %j', (expectedNote, startDate, answers) => {
    expect(settleJobSince(startDate, answers).notes).toContainEqual(expectedNote);
  });

  test.each([
    [4, true],
    [5, false],
  ])('%i logged weeks count as few shifts: %s', (weekCount, expected) => {
    const { notes } = getSettlement(RESIGNED, { shifts: listMondayShifts(weekCount) });
    expect(notes.some((note) => note.kind === 'fewShifts')).toBe(expected);
  });
});

describe('possible claims', () => {
  test.each([
    ['2026-01-02', FIRED, []],
    ['2026-01-01', FIRED, ['nearSeverance']],
    ['2025-12-02', RESIGNED, []],
    ['2025-12-01', FIRED, ['convalescence']],
    ['2025-12-01', RESIGNED, ['convalescence', 'severanceOnResigning']],
  ])('a job since %s ended as %j has %j', (startDate, answers, expectedKinds) => {
    const { possibleClaims } = settleJobSince(startDate, answers);
    expect(possibleClaims.map((claim) => claim.kind)).toEqual(expectedKinds);
  });

  test('convalescence pay is accrued days × the day rate × the job fraction', () => {
    expect(settleJobSince('2025-06-01', FIRED).possibleClaims).toMatchObject([
      { days: 8, dayRate: 451.5, weeklyHours: 5, fullTimeWeeklyHours: 42, amount: 430 },
    ]);
  });

  test.each([
    ['2026-08-13', [{ kind: 'shortJob', wages: 2000, amount: 80 }]],
    ['2026-08-14', []],
  ])('a job from 1 June to %s has the short-job claims %j', (endDate, expected) => {
    const statement = getSettlement(
      { endDate },
      { workplace: { travelPerDay: 10 }, shifts: listMondayShifts(10) },
    );
    expect(statement.possibleClaims).toMatchObject(expected);
  });
});

describe('a saved settlement', () => {
  const saved = getSettlement(FIRED, { shifts });

  test('has no revision while its records are unchanged', () => {
    expect(findRevisedSettlement(createLedger({ shifts }), saved)).toBeNull();
  });

  test('has a revision after a month is marked as paid', () => {
    const ledger = createLedger({ shifts, paidInFull: ['2026-06'] });
    expect(findRevisedSettlement(ledger, saved).total).toBeCloseTo(saved.total - 1000);
  });
});

test.each([
  ['the job start', {}, '2026-06-01'],
  ['the last shift', { shifts }, '2026-11-30'],
  [
    'the last leave day',
    { shifts, leaves: [{ kind: 'sick', from: '2026-12-01', to: '2026-12-03' }] },
    '2026-12-03',
  ],
])('the earliest end date can be %s', (_, overrides, expected) => {
  expect(getEarliestEndDate(createLedger(overrides))).toBe(expected);
});
