import { listJobAlerts } from '@/domain/alerts/jobAlerts';
import { createAlertInput, createLog } from './alertTestUtils';

const TODAY = '2026-12-01';

function listAlerts({ today = TODAY, age = 16, shifts = [], ...workplace }) {
  const input = createAlertInput([createLog(shifts, workplace)], { age });
  return listJobAlerts(input, '2026-11-01', today);
}

describe('below the minimum', () => {
  test('a wage equal to the minimum raises none', () => {
    expect(listAlerts({ hourlyWage: 27.94 })).toEqual([]);
  });

  test('one agora less raises one', () => {
    expect(listAlerts({ hourlyWage: 27.93 })).toMatchObject([
      { kind: 'belowMinimum', hourlyWage: 27.93, minimumWage: 27.94 },
    ]);
  });

  test('the minimum overtakes the wage on the birthday', () => {
    expect(listAlerts({ hourlyWage: 28, today: '2027-05-10' })).toMatchObject([
      { kind: 'belowMinimum', minimumWage: 30.92 },
    ]);
  });

  test('an ended job raises none', () => {
    expect(listAlerts({ hourlyWage: 20, status: 'ended' })).toEqual([]);
  });
});

describe('a rising minimum', () => {
  const NINETY_DAYS_BEFORE_BIRTHDAY = '2027-02-09';

  test("a wage one agora under the next birthday's minimum raises one", () => {
    expect(listAlerts({ hourlyWage: 30.91, today: NINETY_DAYS_BEFORE_BIRTHDAY })).toMatchObject([
      { kind: 'minimumRising', from: '2027-05-10', minimumWage: 30.92 },
    ]);
  });

  test('a wage equal to that minimum raises none', () => {
    expect(listAlerts({ hourlyWage: 30.92, today: NINETY_DAYS_BEFORE_BIRTHDAY })).toEqual([]);
  });

  test('a birthday 91 days away raises none', () => {
    expect(listAlerts({ hourlyWage: 30.91, today: '2027-02-08' })).toEqual([]);
  });

  test('a raise agreed for the birthday raises none', () => {
    const termChanges = [{ from: '2027-05-10', hourlyWage: 32, travelPerDay: 0 }];
    expect(listAlerts({ hourlyWage: 28, termChanges, today: '2027-05-01' })).toEqual([]);
  });

  test('a published future table raises one for its first date', () => {
    expect(listAlerts({ hourlyWage: 27.5, age: 17, today: '2026-03-15' })).toMatchObject([
      { kind: 'minimumRising', from: '2026-04-01', minimumWage: 27.94 },
    ]);
  });
});

describe('school holidays only', () => {
  test.each([
    [13, []],
    [14, ['schoolHolidaysOnly']],
    [15, ['schoolHolidaysOnly']],
    [16, []],
  ])('a recent shift at %i raises %j', (age, expectedKinds) => {
    const alerts = listAlerts({ age, shifts: [[TODAY, '15:00', '17:00']] });
    expect(alerts.map((alert) => alert.kind)).toEqual(expectedKinds);
  });

  test('a job with no recent shift raises none', () => {
    expect(listAlerts({ age: 14, shifts: [['2026-08-10', '15:00', '17:00']] })).toEqual([]);
  });
});
