import { listAdRights } from '@/domain/board/adRights';
import { listUnderpaidAges } from '@/domain/board/underpaidAges';
import { findRateTable } from '@/domain/rateTables/lookup';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';
import { createAd } from './createAd';

const TABLE = findRateTable(STARTER_RATE_TABLES, '2026-12-01');

function listKinds(age, adOverrides = {}, table = TABLE) {
  return listAdRights(createAd(adOverrides), table, age).map((right) => right.kind);
}

describe('listAdRights', () => {
  it.each([
    [30.91, 'wageBelow'],
    [30.92, 'wageAtMinimum'],
    [30.93, 'wageAbove'],
  ])('classifies a wage of %s at 17 as %s', (hourlyWage, kind) => {
    expect(listAdRights(createAd({ hourlyWage }), TABLE, 17)).toContainEqual({
      kind,
      minimumWage: 30.92,
    });
  });

  it.each([
    [13, 'permitOnly'],
    [15, 'schoolHolidaysOnly'],
    [16, 'outsideSchoolHours'],
  ])('gives the eligibility at %s as %s', (age, kind) => {
    expect(listKinds(age)).toContain(kind);
  });

  it('lists no youth limit for an adult', () => {
    const kinds = listKinds(18, { hours: { start: '18:00', end: '05:00' }, tags: ['weekends'] });
    expect(kinds).toEqual(['wageAbove', 'adult', 'travelNotOffered', 'paidTraining', 'vacation']);
  });

  it("warns only a user younger than the ad's minimum age", () => {
    expect(listKinds(16, { minAge: 17 })).toContain('underAdMinAge');
    expect(listKinds(17, { minAge: 17 })).not.toContain('underAdMinAge');
  });

  it.each([
    [17, '17:00', '22:00', 'daytimeHours'],
    [17, '06:00', '10:00', 'daytimeHours'],
    [17, '17:00', '22:01', 'endsAtNight'],
    [17, '20:00', '00:00', 'endsAtNight'],
    [17, '23:00', '07:00', 'endsAtNight'],
    [17, '05:00', '09:00', 'startsAtNight'],
    [17, '04:00', '06:00', 'startsAtNight'],
    [15, '17:00', '21:00', 'endsAtNight'],
    [15, '07:00', '11:00', 'startsAtNight'],
  ])('at %s classifies %s to %s as %s', (age, start, end, kind) => {
    expect(listKinds(age, { hours: { start, end } })).toContain(kind);
  });

  it('states the night limit for an ad with flexible hours', () => {
    expect(listAdRights(createAd(), TABLE, 16)).toContainEqual({
      kind: 'nightHoursUnknown',
      from: '22:00',
      until: '06:00',
      holidayFrom: '01:00',
    });
  });

  it.each([
    ['16:45', 'dailyHours'],
    ['16:46', 'shiftTooLong'],
  ])('excludes the required break when it classifies 08:00 to %s as %s', (end, kind) => {
    expect(listKinds(16, { hours: { start: '08:00', end } })).toContain(kind);
  });

  it('warns a minor about the rest day in a weekend job', () => {
    expect(listAdRights(createAd({ tags: ['weekends'] }), TABLE, 16)).toContainEqual({
      kind: 'restDay',
      adultAge: 18,
      payPct: 150,
    });
  });

  it("reports the ad's travel pay", () => {
    expect(listAdRights(createAd({ travelPerDay: 12 }), TABLE, 16)).toContainEqual({
      kind: 'travelPaid',
      amountPerDay: 12,
    });
  });

  it('takes its figures from the given rate table', () => {
    const table = {
      ...TABLE,
      travelCapPerDay: 30,
      vacationDaysBySeniorityYear: [20, 22],
      workLimits: { ...TABLE.workLimits, breakMinutes: 50, breakAfterHours: 5 },
    };
    expect(listAdRights(createAd(), table, 16)).toEqual(
      expect.arrayContaining([
        { kind: 'travelNotOffered', amountPerDay: 30 },
        { kind: 'vacation', dayCount: 20 },
        { kind: 'break', breakMinutes: 50, breakAfterHours: 5 },
      ]),
    );
  });
});

describe('listUnderpaidAges', () => {
  it.each([
    [27, null, [16, 17, 18]],
    [27, 17, [17, 18]],
    [30.92, null, [18]],
    [35.4, null, []],
  ])('for a wage of %s from age %s lists %j', (hourlyWage, minAge, expectedAges) => {
    expect(listUnderpaidAges({ hourlyWage, minAge }, TABLE).map(({ age }) => age)).toEqual(
      expectedAges,
    );
  });
});
