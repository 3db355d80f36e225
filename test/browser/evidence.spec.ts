import { createTeen } from '@/dev/samples/accounts';
import { addMonthCheck, addShifts, addWorkplace } from '@/dev/samples/records';
import { getMonth } from '@/domain/calendar';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHours, openJobMenuItem, PAST_MONDAY } from './support/hoursActions';
import { readSharedFile, readSharedPdf, readSharedText } from './support/standIns';

test.beforeEach(async ({ backend, openApp }) => {
  const teen = await createTeen(backend, { name: 'Dana' });
  const job = await addWorkplace(teen, { hourlyWage: 40 });
  await addShifts(teen, job, [{ date: PAST_MONDAY, start: '16:00', end: '21:00', note: '=1+1' }]);
  await addMonthCheck(teen, job, { month: getMonth(PAST_MONDAY), actualPaid: 150 });
  await openApp(teen);
});

test("a payslip's PDF includes an amount that was typed just before sharing", async ({ page }) => {
  await openHours(page);
  await pressButton(page, 'Previous month');
  await openJobMenuItem(page, 'Payslip simulation');
  await page.getByRole('textbox', { name: /Gross amount/ }).fill('123');
  await pressButton(page, 'Share');
  await pressButton(page, 'Share a PDF report');

  expect((await readSharedPdf(page)).html).toContain('−₪77.00');
});

test("a job's CSV keeps a formula as text", async ({ page }) => {
  await openHours(page);
  await openJobMenuItem(page, 'Export all shifts (CSV)');

  expect((await readSharedFile(page)).content).toContain(
    `${PAST_MONDAY},16:00,21:00,0,300,"'=1+1"`,
  );
});

test('the message to the employer is shared with the edits', async ({ page }) => {
  await openHours(page);
  await openJobMenuItem(page, 'Message to employer');
  const field = page.getByRole('textbox', { name: 'Your message' });
  await field.fill(`${await field.inputValue()} Levi`);
  await pressButton(page, 'Send with…');

  expect(await readSharedText(page)).toMatch(/5:00 hours.*difference of ₪50\.00.*Dana Levi$/s);
});

test('Download my data has the account, the shifts and the help requests', async ({ page }) => {
  await openDrawerEntry(page, 'Profile');
  await pressButton(page, /Download my data/);

  expect(JSON.parse((await readSharedFile(page)).content)).toMatchObject({
    account: { name: 'Dana' },
    jobs: [{ shifts: [{ date: PAST_MONDAY }] }],
    helpRequests: [],
  });
});
