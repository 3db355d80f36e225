import { createPayLedger } from '@/domain/pay/ledger';
import { hasUnsettledShifts } from '@/domain/shifts/unsettledShifts';
import { createLog, createShift } from './logTestUtils';

const BEFORE_SETTLEMENT = { updatedAt: '2026-12-14T10:00:00.000Z' };
const AFTER_SETTLEMENT = { updatedAt: '2026-12-16T10:00:00.000Z' };
const settlement = {
  endDate: '2026-12-10',
  updatedAt: '2026-12-15T10:00:00.000Z',
  minutesWorked: 240,
};
const settledShift = createShift('2026-12-10', '16:00', '20:00', BEFORE_SETTLEMENT);

function isFlagged(shifts) {
  const log = createLog({ shifts, settlement });
  return hasUnsettledShifts(log, createPayLedger({ log, birthDate: '2009-05-10', rateTables: [] }));
}

test('does not flag the shifts that the settlement counted', () => {
  expect(isFlagged([settledShift])).toBe(false);
});

test('flags a shift that was written before the settlement but synced after it', () => {
  expect(
    isFlagged([createShift('2026-12-09', '16:00', '20:00', BEFORE_SETTLEMENT), settledShift]),
  ).toBe(true);
});

test('flags a later edit that keeps the total minutes', () => {
  expect(isFlagged([createShift('2026-12-05', '16:00', '20:00', AFTER_SETTLEMENT)])).toBe(true);
});

test('flags a shift that was moved past the end date', () => {
  expect(isFlagged([{ ...settledShift, date: '2026-12-11' }])).toBe(true);
});
