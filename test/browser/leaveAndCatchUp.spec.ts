import type { Page } from '@playwright/test';
import { createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays } from '@/domain/calendar';
import { FORMATTERS } from '@/utils/formatter';
import { pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectMonthStat, openHours, openJobMenuItem, PAST_MONDAY } from './support/hoursActions';

const { formatDate } = FORMATTERS.en;

// One shift of 3.5 hours pays 140, so a calendar day of its week is worth 20.
test.beforeEach(async ({ page, backend, openApp }) => {
  const teen = await createTeen(backend);
  await addShifts(teen, await addWorkplace(teen), [{ date: PAST_MONDAY, end: '19:30' }]);
  await openApp(teen);
  await openHours(page);
});

test.describe('leave', () => {
  const tuesday = addDays(PAST_MONDAY, 1);
  const wednesday = addDays(PAST_MONDAY, 2);

  async function submitVacation(page: Page, from: string, to: string) {
    await openJobMenuItem(page, 'Record leave');
    await pickDateTime(page, 'First day', from);
    await pickDateTime(page, 'Last day', to);
    await pressButton(page, 'Save');
  }

  test('shows on the calendar and is paid by its kind', async ({ page }) => {
    await submitVacation(page, tuesday, wednesday);
    await expectMonthStat(page, 'Gross, estimate', '₪180.00');

    await pressButton(page, `${formatDate(wednesday)}: Vacation`);
    await page.getByRole('radio', { name: 'Sick leave' }).click();
    await pressButton(page, 'Save');
    await expectMonthStat(page, 'Gross, estimate', '₪150.00');
  });

  test('is deleted from its form, and Undo restores it', async ({ page }) => {
    await submitVacation(page, tuesday, tuesday);
    await pressButton(page, /Vacation.*1 day$/);
    await pressButton(page, 'Delete leave');
    await expectMonthStat(page, 'Gross, estimate', '₪140.00');

    await pressButton(page, 'Undo');
    await expectMonthStat(page, 'Gross, estimate', '₪160.00');
  });

  test('is refused over a shift', async ({ page }) => {
    await submitVacation(page, PAST_MONDAY, tuesday);

    await expect(page.getByRole('alert')).toContainText(`a shift on ${formatDate(PAST_MONDAY)}`);
  });
});

test.describe('catch-up', () => {
  test.beforeEach(async ({ page }) => {
    await openJobMenuItem(page, 'Catch up');
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    await pickDateTime(page, 'From', PAST_MONDAY);
    await pickDateTime(page, 'Until', addDays(PAST_MONDAY, 16));
  });

  test('adds reconstructed shifts except on logged and unticked days', async ({ page }) => {
    await expect(page.getByText('Skipped: 1 day')).toBeVisible();
    await page
      .getByRole('checkbox', { name: formatDate(addDays(PAST_MONDAY, 7)), exact: true })
      .click();
    await pressButton(page, 'Add 4 shifts');
    await expectMonthStat(page, 'Hours', '17:30');
    await expect(page.getByRole('button', { name: 'Reconstructed' })).toHaveCount(4);
  });

  test('Undo removes the added shifts', async ({ page }) => {
    await pressButton(page, 'Add 5 shifts');
    await expectMonthStat(page, 'Shifts', '6');

    await pressButton(page, 'Undo');
    await expectMonthStat(page, 'Shifts', '1');
  });

  test('refuses hours that the shift form refuses', async ({ page }) => {
    await pickDateTime(page, 'End', '09:00');
    await pressButton(page, 'Add 5 shifts');

    await expect(page.getByRole('alert')).toContainText("can't be longer than 16 hours");
  });

  test('refuses a range of more than a year', async ({ page }) => {
    await pickDateTime(page, 'From', addDays(PAST_MONDAY, -366));
    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText('Catch up on one year at a time.');
  });
});
