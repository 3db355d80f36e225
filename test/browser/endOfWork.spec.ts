import { createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays, getMonth, getMonthEnd, getMonthStart, offsetMonth } from '@/domain/calendar';
import { pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHours, openJobMenuItem, PAST_MONDAY, TODAY } from './support/hoursActions';

const END_DATE = getMonthEnd(getMonth(PAST_MONDAY));

/** One shift of 140, averaged over a week: 20.00 a day and 608.33 a month. */
async function createTeenWithSeniority(backend, monthCount) {
  const teen = await createTeen(backend);
  const startDate = getMonthStart(offsetMonth(getMonth(TODAY), -monthCount));
  const workplace = await addWorkplace(teen, { startDate, travelPerDay: 12 });
  await addShifts(teen, workplace, [{ date: PAST_MONDAY, start: '16:00', end: '19:30' }]);
  return teen;
}

async function submitEnding(page, reason, endDate = END_DATE) {
  await openHours(page);
  await openJobMenuItem(page, 'End of work');
  await pickDateTime(page, 'End date', endDate);
  await page.getByRole('combobox', { name: 'Reason' }).selectOption(reason);
  await pressButton(page, 'Continue');
}

async function submitNotice(page, answer) {
  await page.getByRole('radio', { name: `${answer},` }).click();
  await pressButton(page, 'Continue');
}

async function confirmSettlement(page) {
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm and end job');
  await expect(page.getByRole('heading', { name: 'Settlement' })).toBeVisible();
}

function getLine(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

test.describe('after resigning with 6 months of seniority', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    await openApp(await createTeenWithSeniority(backend, 6));
    await submitEnding(page, 'resigned');
  });

  test('check 8: the review has a vacation payout and no severance line', async ({ page }) => {
    await submitNotice(page, 'Yes');
    await expect(getLine(page, 'Vacation payout')).toContainText(/₪180.00.*9 days × ₪20.00/);
    await expect(getLine(page, 'Severance')).toHaveCount(0);
    await expect(page.getByText('starts after 12 months; you have 6 months')).toBeVisible();
  });

  test('vacation taken before the log reduces the payout', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Vacation days already taken' }).fill('2,5');
    await submitNotice(page, 'Yes');
    await expect(getLine(page, 'Vacation payout')).toContainText('6.5 days × ₪20.00');
  });

  test('Back returns one step and keeps the answers', async ({ page }) => {
    await submitNotice(page, 'No');
    await pressButton(page, 'Back');
    await expect(page.getByRole('radio', { name: 'No,' })).toBeChecked();
    await pressButton(page, 'Back');
    await expect(page.getByRole('combobox', { name: 'Reason' })).toHaveValue('resigned');
  });

  test('one tap marks an assumed-unpaid month as paid, and Undo restores it', async ({ page }) => {
    await submitNotice(page, 'Yes');
    await pressButton(page, 'Paid in full');
    await expect(page.getByRole('group', { name: 'You may be owed: ₪180.00' })).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(page.getByRole('group', { name: 'You may be owed: ₪332.00' })).toBeVisible();
  });

  test('an amount entered for an assumed-unpaid month claims only the shortfall', async ({
    page,
  }) => {
    await submitNotice(page, 'Yes');
    await pressButton(page, 'Enter amount');
    await page.getByRole('textbox', { name: 'Gross amount' }).fill('100');
    await pressButton(page, 'Save');
    await expect(getLine(page, 'Short-paid months')).toContainText('₪52.00');
    await expect(getLine(page, 'Unpaid wages')).toContainText('₪0.00');
  });
});

test.describe('after a confirmed dismissal with 18 months of seniority', () => {
  let teen;

  test.beforeEach(async ({ page, backend, openApp }) => {
    teen = await createTeenWithSeniority(backend, 18);
    await openApp(teen);
    await submitEnding(page, 'fired');
    await submitNotice(page, 'No');
    await confirmSettlement(page);
  });

  test('check 9: the settlement has a severance line and the job is read-only', async ({
    page,
  }) => {
    await expect(getLine(page, 'Severance')).toContainText(/₪912.50.*₪608.33 a month × 18 months/);
    await pressButton(page, 'Back');
    await expect(page.getByText('Its hours are read-only')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add shift' })).toHaveCount(0);
  });

  test('a second phone shows the same working', async ({ page, openOtherPhone }) => {
    const otherPage = await openOtherPhone(teen);
    await openHours(otherPage);
    await openJobMenuItem(otherPage, 'Settlement');
    await expect(getLine(otherPage, 'Severance')).toHaveText(
      await getLine(page, 'Severance').textContent(),
    );
    await expect(otherPage.getByText('Your records changed')).toBeHidden();
  });

  test('a later paid amount is reported without changing the saved lines', async ({ page }) => {
    await pressButton(page, /^Pay history/);
    await pressButton(page, /Not checked/);
    await page.getByRole('checkbox', { name: 'Paid in full' }).click();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expect(page.getByText('Your records changed since this was saved')).toBeVisible();
    await expect(getLine(page, 'Unpaid wages')).toContainText('₪140.00');
  });

  test('deleting the settlement reopens the job', async ({ page }) => {
    await pressButton(page, /^Delete settlement/);
    await pressButton(page, 'Delete and reopen');
    await expect(page.getByRole('button', { name: 'Add shift' })).toBeVisible();
  });
});

test('an end date before the last shift is refused', async ({ page, backend, openApp }) => {
  await openApp(await createTeenWithSeniority(backend, 6));
  await submitEnding(page, 'fired', addDays(PAST_MONDAY, -1));
  await expect(page.getByRole('alert')).toContainText("so it can't end before then");
});

test('the wizard asks for a clock-out while the clock is running', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp(await createTeenWithSeniority(backend, 6));
  await pressButton(page, 'Clock in');
  await openHours(page);
  await openJobMenuItem(page, 'End of work');
  await pressButton(page, 'Go to the clock');

  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
});
