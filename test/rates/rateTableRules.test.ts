import { draftNextTable } from '@/domain/rateTables/nextTable';
import { computeSamplePay, SAMPLE_SHIFTS } from '@/domain/rateTables/sampleShifts';
import { getRateTableStatus, hasYearOldWages } from '@/domain/rateTables/tableStatus';
import { listLargeWageChanges } from '@/domain/rateTables/wageChanges';
import { TABLE_2026 } from './rateTestUtils';

function createFlatWageTable(hourly) {
  return { ...TABLE_2026, youthMinWageByAge: [{ age: 13, hourly }] };
}

describe('listLargeWageChanges', () => {
  test.each([
    [36.12, 0],
    [36.13, 1],
    [24.08, 0],
    [24.07, 1],
  ])('30.10 to %d lists %d changes', (hourly, expectedCount) => {
    expect(
      listLargeWageChanges(createFlatWageTable(30.1), createFlatWageTable(hourly)),
    ).toHaveLength(expectedCount);
  });

  test('an age whose row was removed is compared at the wage that it falls back to', () => {
    expect(listLargeWageChanges(TABLE_2026, createFlatWageTable(26.07))).toEqual([
      { age: 18, before: 35.4, after: 26.07 },
    ]);
  });
});

describe('computeSamplePay', () => {
  const table = { ...createFlatWageTable(40), travelCapPerDay: 10 };

  test('the weekday shift pays base hours and travel', () => {
    expect(computeSamplePay(table, SAMPLE_SHIFTS[0], 17)).toBe(4 * 40 + 10);
  });

  test('the Friday shift adds both overtime tiers and the rest day', () => {
    expect(computeSamplePay(table, SAMPLE_SHIFTS[1], 17)).toBe(8 * 40 + 2 * 50 + 60 + 5 * 20 + 10);
  });

  test("the rate is the age's minimum wage", () => {
    expect(computeSamplePay({ ...TABLE_2026, travelCapPerDay: 0 }, SAMPLE_SHIFTS[0], 16)).toBe(
      4 * 27.94,
    );
  });
});

describe('draftNextTable', () => {
  test.each([
    ['2026-03-31', '2026-04-01'],
    ['2026-04-01', '2027-04-01'],
    ['2026-07-01', '2027-04-01'],
  ])('the table after %s starts on %s', (validFrom, expected) => {
    expect(draftNextTable({ ...TABLE_2026, validFrom }).validFrom).toBe(expected);
  });

  test('the copy is unconfirmed', () => {
    expect(draftNextTable({ ...TABLE_2026, confirmedOn: '2026-04-02' }).confirmedOn).toBeNull();
  });
});

test.each([
  ['2026-04-01', '2027-03-31', false],
  ['2026-04-01', '2027-04-01', true],
  ['2026-07-01', '2027-04-01', true],
])('hasYearOldWages for a table from %s on %s is %s', (validFrom, today, expected) => {
  expect(hasYearOldWages({ ...TABLE_2026, validFrom }, today)).toBe(expected);
});

test.each([
  ['2026-03-31', 'future'],
  ['2026-04-01', 'inForce'],
  ['2027-04-01', 'past'],
])('on %s the table from 1 April 2026 is %s', (today, expected) => {
  expect(getRateTableStatus(TABLE_2026, [TABLE_2026, draftNextTable(TABLE_2026)], today)).toBe(
    expected,
  );
});
