import { createTeen } from '@/dev/samples/accounts';
import { addMonthCheck, addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays, getMonth } from '@/domain/calendar';
import { findMinimumWage } from '@/domain/rateTables/lookup';
import { STARTER_RATE_TABLES } from '@/server/starter/rateTables';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHours, openJobMenuItem, PAST_MONDAY } from './support/hoursActions';

/** 25 hours from Sunday to Thursday: a gross of 1,000 at 40 an hour. */
const FIVE_SHIFTS = [-1, 0, 1, 2, 3].map((offset) => ({
  date: addDays(PAST_MONDAY, offset),
  start: '14:00',
  end: '19:00',
}));

async function createTeenWithShifts(backend, shifts, workplaceOverrides = {}) {
  const teen = await createTeen(backend);
  const workplace = await addWorkplace(teen, workplaceOverrides);
  await addShifts(teen, workplace, shifts);
  return { teen, workplace };
}

async function openLastMonthPayslip(page) {
  await openHours(page);
  await pressButton(page, 'Previous month');
  await openJobMenuItem(page, 'Payslip simulation');
}

function getPaidAmountField(page) {
  return page.getByRole('textbox', { name: 'Gross amount on your real payslip' });
}

async function enterPaidAmount(page, text) {
  await getPaidAmountField(page).fill(text);
  await pressButton(page, 'Save');
}

test('check 5: a wage below the minimum is priced at the minimum, with a warning', async ({
  page,
  backend,
  openApp,
}) => {
  const { teen } = await createTeenWithShifts(backend, [{ date: PAST_MONDAY }], { hourlyWage: 20 });
  const minimumWage = findMinimumWage(STARTER_RATE_TABLES, teen.user.birthDate, PAST_MONDAY);
  await openApp(teen);
  await openLastMonthPayslip(page);

  await expect(page.getByRole('button', { name: /^Base pay/ })).toContainText(
    `4:00 h × ₪${minimumWage.toFixed(2)}`,
  );
  await expect(
    page.getByText('Your wage of ₪20.00 is below the minimum for your age. We used'),
  ).toBeVisible();
});

test('check 6: a 10-hour shift at 40 pays 8 × 40 + 2 × 50 = 420', async ({
  page,
  backend,
  openApp,
}) => {
  const { teen } = await createTeenWithShifts(backend, [
    { date: PAST_MONDAY, start: '08:00', end: '18:00' },
  ]);
  await openApp(teen);
  await openLastMonthPayslip(page);

  await expect(page.getByRole('button', { name: /^Base pay/ })).toContainText('8:00 h × ₪40.00');
  await expect(page.getByRole('button', { name: /^Overtime 125%/ })).toContainText(
    '2:00 h × ₪50.00',
  );
  await expect(page.getByRole('group', { name: 'Gross total: ₪420.00' })).toBeVisible();
});

test.describe('with a gross of 1,000', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const { teen } = await createTeenWithShifts(backend, FIVE_SHIFTS);
    await openApp(teen);
    await openLastMonthPayslip(page);
  });

  test('check 7: paid 900 shows a shortfall of 100, and Get help carries the figures', async ({
    page,
  }) => {
    await enterPaidAmount(page, '900');
    await expect(page.getByRole('alert')).toContainText('You may be ₪100.00 short');

    await pressButton(page, 'Get help');
    await expect(page.getByRole('textbox', { name: 'What happened?' })).toHaveValue(
      /25:00 h at Corner Café.*₪1,000\.00.*₪900\.00.*₪100\.00/,
    );
  });

  test('paid amounts are read as people type them', async ({ page }) => {
    for (const [typedText, expectedText] of [
      ['1,000', 'Your pay matches our estimate'],
      ['1,000.50', 'You were paid ₪0.50 more than our estimate'],
      ['₪ 1000', 'Your pay matches our estimate'],
      ['999,5', 'You may be ₪0.50 short'],
      ['1.000', 'This could be read in two ways'],
    ]) {
      await enterPaidAmount(page, typedText);
      await expect(page.getByText(expectedText)).toBeVisible();
    }
  });

  test('a blank paid amount is not zero', async ({ page }) => {
    await enterPaidAmount(page, '0');
    await expect(page.getByText('You may be ₪1,000.00 short')).toBeVisible();

    await enterPaidAmount(page, '');
    await expect(page.getByRole('checkbox', { name: 'Paid in full' })).toBeVisible();
    await expect(page.getByText('You may be')).toBeHidden();
  });

  test('a typed amount stays with its month when the month changes', async ({ page }) => {
    await getPaidAmountField(page).fill('950');
    await pressButton(page, 'Previous month');
    await expect(getPaidAmountField(page)).toHaveValue('');

    await pressButton(page, 'Next month');
    await expect(getPaidAmountField(page)).toHaveValue('950');
  });

  test('leaving with an unreadable amount asks first', async ({ page }) => {
    await getPaidAmountField(page).fill('9o0');
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getPaidAmountField(page)).toHaveValue('9o0');
  });
});

test('a shortfall that was made up later leaves the total of the pay history', async ({
  page,
  backend,
  openApp,
}) => {
  const { teen, workplace } = await createTeenWithShifts(backend, FIVE_SHIFTS);
  await addMonthCheck(teen, workplace, { month: getMonth(PAST_MONDAY), actualPaid: 750 });
  await openApp(teen);
  await openHours(page);
  await openJobMenuItem(page, 'Pay history');
  await expect(page.getByRole('group', { name: 'Total short: ₪250.00' })).toBeVisible();

  await pressButton(page, /₪250.00 short/);
  await page.getByRole('checkbox', { name: 'They made it up later' }).click();
  await pressButton(page, 'Back');
  await expect(page.getByRole('group', { name: 'Total short: ₪0.00' })).toBeVisible();
});

test('without rate tables the payslip has no total until a retry fetches them', async ({
  page,
  backend,
  openApp,
}) => {
  const { teen } = await createTeenWithShifts(backend, FIVE_SHIFTS);
  await page.route(`${backend.url}/rates`, (route) => route.abort());
  await openApp(teen);
  await openLastMonthPayslip(page);
  await expect(
    page.getByText("We don't have the legal rates").filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('Gross total')).toBeHidden();

  await page.unroute(`${backend.url}/rates`);
  await pressButton(page, 'Try again');
  await expect(page.getByRole('group', { name: 'Gross total: ₪1,000.00' })).toBeVisible();
});
