import { getLastLogMonth, listLogEntries } from '@/domain/jobs/logEntries';
import { createLeave, createLog, createShift, TODAY } from './logTestUtils';

test('lists the shifts and leaves of a range, the latest first', () => {
  const log = createLog({
    shifts: [
      createShift('2026-11-30'),
      createShift('2026-12-01', '08:00', '10:00'),
      createShift('2026-12-01', '16:00', '20:00'),
      createShift('2026-12-31'),
    ],
    leaves: [createLeave('2026-12-10', '2026-12-12')],
  });
  expect(listLogEntries(log, '2026-12-01', '2026-12-31').map(({ record }) => record.id)).toEqual([
    '2026-12-31 16:00',
    'leave 2026-12-10',
    '2026-12-01 16:00',
    '2026-12-01 08:00',
  ]);
});

test('dates a leave that began earlier at the start of the range', () => {
  const log = createLog({ leaves: [createLeave('2026-11-28', '2026-12-02')] });
  expect(listLogEntries(log, '2026-12-01', '2026-12-31')).toMatchObject([{ date: '2026-12-01' }]);
});

test.each([
  ['the current month for an active job', {}, '2027-01'],
  ['the end month for an ended job', { settlement: { endDate: '2026-10-15' } }, '2026-10'],
  [
    'the month of a shift dated after the end',
    { settlement: { endDate: '2026-10-15' }, shifts: [createShift('2026-11-02')] },
    '2026-11',
  ],
])('the last month is %s', (_name, records, expected) => {
  expect(getLastLogMonth(createLog(records), TODAY)).toBe(expected);
});
