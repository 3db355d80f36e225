import { createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays } from '@/domain/calendar';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { countTaps, createWorkingTeen, setPhoneTime } from './support/homeActions';
import { expectMonthStat, PAST_MONDAY } from './support/hoursActions';

const NEXT_MONDAY = addDays(PAST_MONDAY, 7);

test('a new user is led to add a job', async ({ page, backend, openApp }) => {
  await openApp(await createTeen(backend, { name: 'Dana' }));
  await expect(page.getByText('Welcome, Dana!')).toBeVisible();
  await pressButton(page, 'Add your job');
  await expect(page.getByRole('heading', { name: 'Add job' })).toBeVisible();
});

test("taps: the weekday's usual shift takes 1", async ({ page, backend, openApp }) => {
  const { teen, job } = await createWorkingTeen(backend);
  await addShifts(teen, job, [{ date: addDays(PAST_MONDAY, 2), start: '10:00', end: '11:00' }]);
  await setPhoneTime(page, NEXT_MONDAY, '20:05');
  await openApp(teen);

  const tapCount = await countTaps(page, () => pressButton(page, 'Log today, 16:00–20:00'));

  await expect(page.getByRole('button', { name: 'Today is logged 16:00–20:00' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'so far: ₪360.00' })).toBeVisible();
  expect(tapCount).toBe(1);
});

test('taps: a changed end takes 3', async ({ page, backend, openApp }) => {
  await openApp((await createWorkingTeen(backend)).teen);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Other hours');
    await pressButton(page, 'End +15 minutes');
    await pressButton(page, 'Save');
  });

  await expect(page.getByRole('button', { name: 'Today is logged 16:00–20:15' })).toBeVisible();
  expect(tapCount).toBe(3);
});

test('taps: the monthly check takes 2 and the amount', async ({ page, backend, openApp }) => {
  await openApp((await createWorkingTeen(backend)).teen);
  const monthCheckCard = page.getByRole('button', { name: 'pay arrive?' });

  const tapCount = await countTaps(page, async () => {
    await monthCheckCard.click();
    await expect(page.getByRole('textbox', { name: 'Gross amount' })).toBeFocused();
    await page.keyboard.type('150');
    await pressButton(page, 'Save');
  });

  await expect(page.getByText('You may be ₪10.00 short')).toBeVisible();
  expect(tapCount).toBe(2);
});

test('the monthly check card disappears once the month is answered', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp((await createWorkingTeen(backend)).teen);
  const monthCheckCard = page.getByRole('button', { name: 'pay arrive?' });
  await monthCheckCard.click();
  await page.getByRole('checkbox', { name: 'Paid in full' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await expect(monthCheckCard).toBeHidden();
});

test('Undo removes the one-tap shift', async ({ page, backend, openApp }) => {
  await openApp((await createWorkingTeen(backend)).teen);
  await pressButton(page, /^Log today/);
  await expectMonthStat(page, 'Hours', '4:00');

  await pressButton(page, 'Undo');

  await expectMonthStat(page, 'Hours', '0:00');
  await expect(page.getByRole('button', { name: 'Log today' })).toBeVisible();
});

test('the week strip logs an earlier day at the chosen job', async ({ page, backend, openApp }) => {
  const { teen } = await createWorkingTeen(backend);
  const secondJob = await addWorkplace(teen, { employer: 'Fresh Market' });
  await addShifts(teen, secondJob, [{ date: NEXT_MONDAY, start: '09:00', end: '11:00' }]);
  await setPhoneTime(page, addDays(NEXT_MONDAY, 1), '12:00');
  await openApp(teen);

  await pressButton(page, /^Mon, .*: 2 h$/);
  await pressButton(page, 'Corner Café Log a shift');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Mon, .*: 6 h$/ })).toBeVisible();
});

test.describe('a rights alert on Home', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const { teen, job } = await createWorkingTeen(backend);
    const lateShifts = [1, 2].map((offset) => ({
      date: addDays(PAST_MONDAY, offset),
      start: '19:00',
      end: '23:30',
    }));
    await addShifts(teen, job, lateShifts);
    await openApp(teen);

    await pressButton(page, /^Night work · 2 shifts At 17, an employer may not/);
  });

  test('lists its shifts', async ({ page }) => {
    await expect(page.getByRole('button', { name: '19:00–23:30 1:30 h at night' })).toHaveCount(2);
  });

  test('links to its article', async ({ page }) => {
    await pressButton(page, 'Read about this');
    await expect(page.getByRole('heading', { name: /night|late/i }).first()).toBeVisible();
  });

  test('links to Help with its topic', async ({ page }) => {
    await pressButton(page, 'Get help');
    await expect(page.getByRole('combobox').first()).toHaveValue('hours');
  });
});
