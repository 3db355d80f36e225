import type { Page } from '@playwright/test';
import { createStaff, createTeen } from '@/dev/samples/accounts';
import { addAd, addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays } from '@/domain/calendar';
import { openDrawerEntry, pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectMonthStat, openHours, openJobMenuItem, PAST_MONDAY } from './support/hoursActions';

function getWageField(page: Page) {
  return page.getByRole('textbox', { name: 'Hourly wage' });
}

function getJobCard(page: Page) {
  return page.getByRole('button', { name: /^Corner Café/ });
}

test.describe('adding a job', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    await openApp(await createTeen(backend));
    await openDrawerEntry(page, 'MyJobs');
    await pressButton(page, 'Add job');
    await page.getByRole('textbox', { name: 'Employer' }).fill(' Corner Café ');
    await page.getByRole('combobox', { name: 'Job type' }).selectOption('Food and cafés');
  });

  test('refuses an ambiguous wage', async ({ page }) => {
    await getWageField(page).fill('32.500');
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('could be read in two ways');
  });

  test('reads a wage of "32,5" as 32.50', async ({ page }) => {
    await getWageField(page).fill('32,5');
    await pressButton(page, 'Save');
    await expectMonthStat(page, 'Shifts', '0');
    await pressButton(page, 'Back');
    await expect(getJobCard(page)).toContainText('₪32.50 an hour');
  });

  test('warns on the job when the wage is below the minimum', async ({ page }) => {
    await getWageField(page).fill('20');
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Below your minimum wage/ })).toBeVisible();

    await pressButton(page, 'Back');
    await expect(getJobCard(page)).toContainText('Below your minimum wage');
  });

  test('asks for vacation already taken once the start date is in the past', async ({ page }) => {
    const vacationField = page.getByRole('textbox', { name: 'Vacation days already taken' });
    await getWageField(page).fill('40');
    await expect(vacationField).toBeHidden();

    await pickDateTime(page, 'Start date', PAST_MONDAY);
    await vacationField.fill('1,5');
    await pressButton(page, 'Save');
    await openJobMenuItem(page, 'Edit job');
    await expect(vacationField).toHaveValue('1.5');
  });
});

test.describe('editing a job with two 4-hour Monday shifts at 40', () => {
  const secondMonday = addDays(PAST_MONDAY, 7);

  test.beforeEach(async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend);
    await addShifts(teen, await addWorkplace(teen), [
      { date: PAST_MONDAY },
      { date: secondMonday },
    ]);
    await openApp(teen);
    await openHours(page);
    await pressButton(page, 'Previous month');
    await openJobMenuItem(page, 'Edit job');
  });

  async function saveDatedRaise(page) {
    await getWageField(page).fill('50');
    await page.getByRole('radio', { name: 'It changed from a date' }).click();
    await pickDateTime(page, 'New pay starts on', secondMonday);
    await pressButton(page, 'Save');
  }

  test('a dated raise reprices only later shifts', async ({ page }) => {
    await saveDatedRaise(page);
    await expectMonthStat(page, 'Gross, estimate', '₪360.00');
  });

  test('removing a raise restores the earlier wage', async ({ page }) => {
    await saveDatedRaise(page);
    await openJobMenuItem(page, 'Edit job');
    await pressButton(page, /^Remove the change from/);
    await expect(getWageField(page)).toHaveValue('40');
    await pressButton(page, 'Save');
    await expectMonthStat(page, 'Gross, estimate', '₪320.00');
  });

  test('a new wage must be declared a change or a correction', async ({ page }) => {
    await getWageField(page).fill('50');
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Choose one.');
  });

  test('a correction reprices every shift', async ({ page }) => {
    await getWageField(page).fill('50');
    await page.getByRole('radio', { name: "It's a correction" }).click();
    await pressButton(page, 'Save');
    await expectMonthStat(page, 'Gross, estimate', '₪400.00');
  });

  test('its own rest day earns the rest-day extra', async ({ page }) => {
    await page.getByRole('combobox', { name: 'Weekly rest day' }).selectOption('Monday');
    await pickDateTime(page, 'Rest ends on Monday at', '18:00');
    await pressButton(page, 'Save');

    await expectMonthStat(page, 'Gross, estimate', '₪400.00');
  });

  test('removing it needs a confirmation that counts its shifts', async ({ page }) => {
    await pressButton(page, 'Remove job');
    await expect(page.getByText('This also deletes 2 shifts')).toBeVisible();
    await pressButton(page, 'Remove');

    await expect(page.getByText('No jobs yet')).toBeVisible();
  });
});

test.describe('an applied job', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend);
    await addWorkplace(teen, { status: 'applied' });
    await openApp(teen);
    await openDrawerEntry(page, 'MyJobs');
  });

  test('becomes active on the agreed terms', async ({ page }) => {
    await pressButton(page, 'I got the job');
    await getWageField(page).fill('42');
    await pressButton(page, 'Save');
    await expectMonthStat(page, 'Shifts', '0');
    await pressButton(page, 'Back');

    await expect(getJobCard(page)).toContainText(/₪42.00 an hour.*Active/);
  });

  test('can be removed', async ({ page }) => {
    await pressButton(page, 'Remove job');
    await pressButton(page, 'Remove');

    await expect(page.getByText('No jobs yet')).toBeVisible();
  });
});

test.describe('a job applied for through an ad', () => {
  test.use({ hasOwnBackend: true });

  test('reopens the ad while it is cached', async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend);
    const ad = await addAd(await createStaff(backend));
    await addWorkplace(teen, { status: 'applied', adId: ad.id });
    await openApp(teen);
    await openDrawerEntry(page, 'JobBoard');
    await expect(page.getByRole('button', { name: ad.title })).toBeVisible();
    await openDrawerEntry(page, 'MyJobs');
    await pressButton(page, 'See the ad');

    await expect(page.getByText(ad.description)).toBeVisible();
  });
});
