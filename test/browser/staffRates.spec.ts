import { createStaff, createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { staffRateEndpoints } from '@/domain/api/rates';
import { addDays, addMonths, getMonth, getMonthStart } from '@/domain/calendar';
import { pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHours, openJobMenuItem, PAST_MONDAY, TODAY } from './support/hoursActions';
import { addRateTable } from './support/libraryData';

test.use({ hasOwnBackend: true });

async function openNewTable(page) {
  await pressButton(page, 'Rate tables');
  await pressButton(page, 'Add a rate table');
}

function getWageAt17(page, label = '₪ an hour') {
  return page.getByRole('textbox', { name: label }).nth(2);
}

test("a new rate table changes a teen's later payslips and no earlier ones", async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  const staff = await createStaff(backend);
  const teen = await createTeen(backend);
  const earlierMonday = addDays(PAST_MONDAY, -14);
  await addRateTable(staff, earlierMonday, 30);
  await addShifts(teen, await addWorkplace(teen, { hourlyWage: 20 }), [
    { date: earlierMonday },
    { date: PAST_MONDAY },
  ]);
  await openApp(teen);
  await openHours(page);
  await pressButton(page, 'Previous month');
  await openJobMenuItem(page, 'Payslip simulation');
  const basePay = page.getByRole('button', { name: /^Base pay/ });
  await expect(basePay).toContainText('4:00 h × ₪30.00');
  await page.context().setOffline(true);

  const staffPage = await openOtherPhone(staff);
  await openNewTable(staffPage);
  await pickDateTime(staffPage, 'Starts on', getMonthStart(getMonth(PAST_MONDAY)));
  await staffPage.getByRole('textbox', { name: '₪ an hour' }).fill('33,5');
  await pressButton(staffPage, 'Review changes');
  await pressButton(staffPage, 'Save table');
  await expect(staffPage.getByText('Phones get it at their next sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect(basePay).toContainText('4:00 h × ₪33.50');
  await pressButton(page, 'Previous month');
  await expect(basePay).toContainText('4:00 h × ₪30.00');
});

test.describe('in a new table', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    await openApp(await createStaff(backend));
    await openNewTable(page);
  });

  test('the review shows a change and its effect on a sample shift', async ({ page }) => {
    await getWageAt17(page).fill('32');
    await pressButton(page, 'Review changes');

    await expect(
      page.getByRole('group', { name: 'From age 17 · ₪ an hour: from ₪30.92 to ₪32.00' }),
    ).toBeVisible();
    await expect(
      page.getByRole('group', { name: 'From age 17: from ₪146.28 to ₪150.60' }),
    ).toBeVisible();
  });

  test('a wage that moves over 20% is saved only once it is confirmed', async ({ page }) => {
    await getWageAt17(page).fill('320');
    await pressButton(page, 'Review changes');

    await expect(page.getByRole('alert')).toContainText('From age 17: ₪30.92 becomes ₪320.00.');
    await expect(page.getByRole('button', { name: 'Save table' })).toBeDisabled();
    await page.getByRole('checkbox', { name: /^Yes, I checked/ }).click();
    await pressButton(page, 'Save table');
    await expect(page.getByRole('button', { name: '₪320.00' })).toBeVisible();
  });

  test('going back from the review keeps the edits, and still guards them', async ({ page }) => {
    await getWageAt17(page).fill('32');
    await pressButton(page, 'Review changes');
    await expect(page.getByRole('button', { name: 'Save table' })).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getWageAt17(page)).toHaveValue('32');
    await pressButton(page, 'Back');
    await expect(page.getByText('Leave without saving?')).toBeVisible();
  });

  test('an error in a collapsed section expands it, and clears when the row is fixed', async ({
    page,
  }) => {
    const section = page.getByRole('group', { name: 'Overtime' });
    await pressButton(page, 'Overtime');
    await section.getByRole('button', { name: 'Add a row' }).click();
    await pressButton(page, 'Overtime');
    await pressButton(page, 'Review changes');
    await expect(section.getByRole('alert')).toContainText('rising order');

    await section.getByRole('textbox', { name: 'After hour' }).last().fill('12');
    await expect(section.getByRole('alert')).toBeHidden();
  });

  test('a start date that another table has is refused', async ({ page }) => {
    await pickDateTime(page, 'Starts on', '2026-04-01');
    await pressButton(page, 'Review changes');

    await expect(page.getByRole('alert')).toHaveText('Another table already starts on this date.');
  });
});

test('hebrew: a wage that moves over 20% is questioned', async ({ backend, openOtherPhone }) => {
  const page = await openOtherPhone(await createStaff(backend), { locale: 'he-IL' });
  await pressButton(page, 'טבלאות תעריפים');
  await pressButton(page, 'הוספת טבלת תעריפים');
  await getWageAt17(page, '₪ לשעה').fill('3.2');
  await pressButton(page, 'בדיקת השינויים');

  await expect(page.getByRole('alert')).toContainText('השכר משתנה ביותר מ־20%');
});

test('a table in force warns before an edit and cannot be deleted', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp(await createStaff(backend));
  await pressButton(page, 'Rate tables');
  await pressButton(page, /In force/i);

  await expect(page.getByText('This table has already started')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete rate table' })).toBeHidden();
});

test('a future table can be deleted', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addRateTable(staff, addMonths(TODAY, 1), 33);
  await openApp(staff);
  await pressButton(page, 'Rate tables');
  await pressButton(page, /Upcoming/i);
  await pressButton(page, 'Delete rate table');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^From / }).first()).toContainText('In force');
});

test("after a conflict, the form can load a colleague's rows", async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  const table = await addRateTable(staff, addMonths(TODAY, 1), 33);
  await openApp(staff);
  await pressButton(page, 'Rate tables');
  await pressButton(page, /Upcoming/i);
  await pressButton(page, 'Review changes');
  const youthMinWageByAge = [13, 16, 17].map((age) => ({ age, hourly: 34 }));
  await staff.sendRequest(staffRateEndpoints.update, {
    params: { id: table.id },
    body: { ...table, youthMinWageByAge },
  });
  await pressButton(page, 'Save table');
  await pressButton(page, /^Load their version/);

  await expect(getWageAt17(page)).toHaveValue('34');
});

test('the Staff screen asks for confirmation until a date is recorded', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp(await createStaff(backend));
  await pressButton(page, /^The newest rates are unconfirmed/);
  await pickDateTime(page, 'Confirmed on', TODAY);
  await pressButton(page, 'Review changes');
  await pressButton(page, 'Save table');

  await expect(page.getByRole('button', { name: 'Rate tables' })).toBeVisible();
  await expect(page.getByText('The newest rates are unconfirmed')).toBeHidden();
});

test('the Staff screen asks for a missing display name', async ({ page, backend, openApp }) => {
  await openApp(await createStaff(backend, { name: '' }));
  await pressButton(page, /^Choose a display name/);
  await page.getByRole('textbox').fill('Noa');
  await pressButton(page, 'Save');

  await expect(page.getByText('Hello, Noa')).toBeVisible();
});
