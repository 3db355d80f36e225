import type { Page } from '@playwright/test';
import { type Account, createTeen } from '@/dev/samples/accounts';
import { addRecords, addWorkplace } from '@/dev/samples/records';
import { syncEndpoint } from '@/domain/api/sync';
import { getSettlementId } from '@/domain/records/settlement';
import type { Workplace } from '@/domain/records/workplace';
import { settlement } from '@/locales/en/settlement';
import { pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectMonthStat,
  getShiftRow,
  openHours,
  PAST_MONDAY,
  submitShift,
} from './support/hoursActions';

let teen: Account;
let job: Workplace;

test.beforeEach(async ({ page, backend, openApp }) => {
  teen = await createTeen(backend);
  job = await addWorkplace(teen);
  await openApp(teen);
  await openHours(page);
});

async function countServerShifts() {
  const { shifts } = await teen.sendRequest(syncEndpoint, { query: { since: 0 } });
  return shifts.length;
}

async function addShiftOffline(page: Page) {
  await page.context().setOffline(true);
  await submitShift(page, { start: '10:00', end: '14:00' });
  await expect(getShiftRow(page, '10:00–14:00')).toBeVisible();
}

test('check 10: a shift added offline syncs to a second phone', async ({
  page,
  context,
  openOtherPhone,
}) => {
  await addShiftOffline(page);
  expect(await countServerShifts()).toBe(0);

  await context.setOffline(false);
  await expect.poll(countServerShifts).toBe(1);
  const otherPage = await openOtherPhone(teen);
  await openHours(otherPage);
  await expect(getShiftRow(otherPage, '10:00–14:00')).toBeVisible();
});

test('an unsent shift is still listed and priced after a restart with no server', async ({
  page,
  backend,
}) => {
  await expectMonthStat(page, 'Gross, estimate', '₪0.00');
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await submitShift(page, { date: PAST_MONDAY, start: '10:00', end: '14:00' });
  await expect(page.getByText('Shift saved')).toBeVisible();

  await page.reload();
  await openHours(page);
  await pressButton(page, 'Previous month');
  await expect(getShiftRow(page, '10:00–14:00')).toContainText('₪160.00');
});

test('an overlap made on two phones is kept, flagged and counted once fixed', async ({
  page,
  context,
  openOtherPhone,
}) => {
  await addShiftOffline(page);
  const otherPage = await openOtherPhone(teen);
  await openHours(otherPage);
  await submitShift(otherPage, { start: '13:00', end: '16:00' });
  await expect.poll(countServerShifts).toBe(1);

  await context.setOffline(false);
  await expect(getShiftRow(page, '13:00–16:00')).toContainText('Overlap: not counted');
  await expectMonthStat(page, 'Hours', '4:00');

  await pressButton(page, 'Fix');
  await pickDateTime(page, 'Start', '14:00');
  await pressButton(page, 'Save');
  await expectMonthStat(page, 'Hours', '6:00');
  await expect(page.getByText('Overlapping shifts')).toBeHidden();
});

test('a shift for a job that another phone ended is flagged until the job is reopened', async ({
  page,
  context,
}) => {
  await addShiftOffline(page);
  await addRecords(teen, 'settlements', [
    {
      id: getSettlementId(job.id),
      workplaceId: job.id,
      endDate: PAST_MONDAY,
      reason: 'resigned',
      noticeGiven: true,
      lines: [],
      total: 0,
      createdAt: new Date().toISOString(),
    },
  ]);

  await context.setOffline(false);
  await expect(page.getByText('Not in the settlement')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add shift' })).toBeHidden();
  expect(await countServerShifts()).toBe(1);

  await pressButton(page, /^Shifts changed after this job ended/);
  await pressButton(page, new RegExp(`^${settlement.saved.delete}`));
  await pressButton(page, settlement.saved.deleteConfirm);
  await expect(getShiftRow(page, '10:00–14:00')).not.toContainText('Not in the settlement');
});
