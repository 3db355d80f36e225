import { randomUUID } from 'node:crypto';
import { createTextSchema, timestampSchema } from '@/domain/records/fields';
import { getMonthCheckId } from '@/domain/records/monthCheck';
import { rateTableSchema } from '@/domain/records/rateTable';
import { syncedRecordSchemas } from '@/domain/records/recordKinds';
import { shiftContentSchema } from '@/domain/records/shift';
import starterRateTables from '@/server/starter/rate-tables.json';

const shift = {
  workplaceId: randomUUID(),
  date: '2026-06-01',
  start: '10:00',
  end: '14:00',
  breakMin: 0,
};

test.each([
  [{ end: '10:00' }, 'endEqualsStart'],
  [{ end: '02:01' }, 'shiftTooLong'],
  [{ breakMin: 240 }, 'breakTooLong'],
])('a shift with %j fails with %s', (overrides, expectedCode) => {
  const { error } = shiftContentSchema.safeParse({ ...shift, ...overrides });
  expect(error.issues.map((issue) => issue.params.validationCode)).toEqual([expectedCode]);
});

test('a shift of exactly 16 hours is valid', () => {
  expect(shiftContentSchema.safeParse({ ...shift, end: '02:00' }).success).toBe(true);
});

test('parsing a deleted shift drops its content', () => {
  const metadata = {
    id: randomUUID(),
    writeId: randomUUID(),
    updatedAt: '2026-06-01T10:00:00.000Z',
    deleted: true,
  };
  expect(syncedRecordSchemas.shifts.parse({ ...shift, ...metadata })).toEqual(metadata);
});

test('text loses NUL and unpaired surrogates but keeps whole emoji', () => {
  expect(createTextSchema(20).parse(' a\0b\uD83D c😀 ')).toBe('ab c😀');
});

test('timestamps are normalised to UTC with milliseconds', () => {
  expect(timestampSchema.parse('2026-06-01T12:00:00+02:00')).toBe('2026-06-01T10:00:00.000Z');
});

test('a month check id depends only on its job and month', () => {
  const juneId = getMonthCheckId(shift.workplaceId, '2026-06');
  expect(getMonthCheckId(shift.workplaceId, '2026-06')).toBe(juneId);
  expect(getMonthCheckId(shift.workplaceId, '2026-07')).not.toBe(juneId);
});

test.each(starterRateTables)('the starter rate table from $validFrom is valid', (table) => {
  expect(rateTableSchema.parse(table)).toEqual(table);
});
