import type { Page } from '@playwright/test';
import { REMINDER_PERMISSION_KEY } from '@/dev/standIns/reminders';
import { home as hebrewHome } from '@/locales/he/home';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createWorkingTeen } from './support/homeActions';
import { denyReminderPermission, getScheduledReminder, tapReminder } from './support/standIns';

function expectReminder(page: Page) {
  return expect.poll(() => getScheduledReminder(page));
}

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Monthly pay reminder' });
}

test.beforeEach(async ({ page, backend, openApp }) => {
  await openApp((await createWorkingTeen(backend)).teen);
  await page.getByRole('button', { name: 'Log today' }).waitFor();
});

test('the first shift saved on the phone asks for permission and schedules the reminder', async ({
  page,
}) => {
  expect(
    await page.evaluate((key) => sessionStorage.getItem(key), REMINDER_PERMISSION_KEY),
  ).toBeNull();

  await pressButton(page, 'Other hours');
  await pressButton(page, 'Save');

  await expectReminder(page).toMatchObject({ dayOfMonth: 10, title: 'Time to check your pay' });
  expect((await getScheduledReminder(page)).body).not.toMatch(/\d|Corner Café/);
});

test("a tap on the reminder opens last month's payslip at the amount", async ({ page }) => {
  await tapReminder(page);

  await expect(page.getByRole('textbox', { name: 'Gross amount' })).toBeFocused();
  await expect(page.getByText('4:00 h × ₪40.00')).toBeVisible();
});

test('with the permission refused, the switch stays off and says what to do', async ({ page }) => {
  await denyReminderPermission(page);
  await openDrawerEntry(page, 'Profile');

  await getReminderSwitch(page).click();

  await expect(page.getByRole('status')).toContainText("in your phone's settings");
  await expect(getReminderSwitch(page)).not.toBeChecked();
  await expectReminder(page).toBeNull();
});

test.describe('a scheduled reminder', () => {
  test.beforeEach(async ({ page }) => {
    await openDrawerEntry(page, 'Profile');
    await getReminderSwitch(page).click();
    await expectReminder(page).not.toBeNull();
  });

  test('is cancelled by its switch', async ({ page }) => {
    await getReminderSwitch(page).click();
    await expectReminder(page).toBeNull();
  });

  test('follows the language', async ({ page }) => {
    await pressButton(page, /^Language/);
    await page.getByRole('radio', { name: 'עברית' }).click();
    await expectReminder(page).toMatchObject({ title: hebrewHome.reminder.title });
  });

  test('is cancelled by signing out', async ({ page }) => {
    await pressButton(page, /^Sign out Your records/);
    await pressButton(page, 'Sign out');
    await expectReminder(page).toBeNull();
  });

  test('is cancelled by deleting the account', async ({ page }) => {
    await pressButton(page, /^Delete my data/);
    await pressButton(page, 'Delete everything');
    await expectReminder(page).toBeNull();
  });
});
