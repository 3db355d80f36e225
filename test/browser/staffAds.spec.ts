import type { Page } from '@playwright/test';
import { type Account, createStaff, createTeen } from '@/dev/samples/accounts';
import { addAd } from '@/dev/samples/records';
import { staffAdEndpoints } from '@/domain/api/ads';
import { PAGE_SIZE } from '@/domain/api/pagination';
import { addDays } from '@/domain/calendar';
import type { JobAd } from '@/domain/records/jobAd';
import { getTodayInIsrael } from '@/server/time';
import { openDrawerEntry, pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ hasOwnBackend: true });

function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

function getAdCards(page: Page) {
  return page.getByRole('button', { name: /an hour/ });
}

function getStoredAd(staff: Account, { id }: JobAd) {
  return staff.sendRequest(staffAdEndpoints.get, { params: { id } });
}

async function openAdEditor(page: Page) {
  await pressButton(page, 'Job ads');
  await pressButton(page, /Counter staff/);
  await expect(getField(page, 'Job title')).toHaveValue('Counter staff');
}

test('a teen sees an ad that staff publish in the app', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  await openApp(await createStaff(backend));
  await pressButton(page, 'Job ads');
  await pressButton(page, 'New ad');
  await getField(page, 'Job title').fill('Dog walker');
  await getField(page, 'Employer').fill('Happy Paws');
  await page.getByRole('combobox', { name: 'Job type' }).selectOption('Animals');
  await page.getByRole('checkbox', { name: 'Afternoons' }).click();
  await getField(page, 'Hourly wage (₪)').fill('52,5');
  await pickDateTime(page, 'Usual shift starts', '15:00');
  await pickDateTime(page, 'Usual shift ends', '18:00');
  await pressButton(page, /^Town: /);
  await page.getByRole('radio', { name: 'Haifa' }).click();
  await getField(page, 'Latitude').fill('32.800');
  await getField(page, "Employer's phone").fill('052-234 5678');
  await pressButton(page, 'Publish');
  await expect(getAdCards(page)).toHaveText([/Dog walker.*Haifa.*Published/]);

  const teenPage = await openOtherPhone(await createTeen(backend));
  await openDrawerEntry(teenPage, 'JobBoard');
  await pressButton(teenPage, /Dog walker Happy Paws ₪52\.50 an hour 2\.0 km Afternoons/);
  await expect(teenPage.getByText('15:00–18:00')).toBeVisible();
});

test('the editor warns about the admitted ages that the wage underpays', async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff, { hourlyWage: 90, minAge: 17 });
  await openApp(staff);
  await openAdEditor(page);
  await expect(page.getByText('Below the minimum')).toBeHidden();

  await getField(page, 'Hourly wage (₪)').fill('20');

  await expect(page.getByText('Below the minimum for ages 17, 18')).toBeVisible();
});

test('closing an ad moves it to the Closed tab', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff);
  await addAd(staff, { title: 'Dog walker' });
  await openApp(staff);
  await openAdEditor(page);

  await pressButton(page, 'Close ad');

  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(getAdCards(page)).toHaveText([/Counter staff.*Closed/]);
});

test('duplicating an ad creates a second one and leaves the original', async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff);
  await openApp(staff);
  await openAdEditor(page);

  await pressButton(page, 'Duplicate ad');
  await expect(page.getByRole('heading', { name: 'Copy of an ad' })).toBeVisible();
  await getField(page, 'Job title').fill('Evening staff');
  await pressButton(page, 'Save as draft');

  await expect(getAdCards(page)).toHaveText([
    /Evening staff.*Gelato Bar.*Draft/,
    /Counter staff.*Published/,
  ]);
});

test('an invalid phone number is reported beside its field', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff);
  await openApp(staff);
  await openAdEditor(page);

  await getField(page, "Employer's phone").fill('123');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('alert')).toHaveText("That doesn't look like a phone number.");
  await expect(getField(page, "Employer's phone")).toBeFocused();
});

test('an ad whose last day has passed cannot be published', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  const ad = await addAd(staff, { status: 'draft', expiresOn: addDays(getTodayInIsrael(), -1) });
  await openApp(staff);
  await openAdEditor(page);

  await pressButton(page, 'Publish');

  await expect(page.getByRole('alert')).toContainText('This date has passed');
  expect(await getStoredAd(staff, ad)).toEqual(ad);
});

test('the list loads the next page on scrolling', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff, { title: 'Oldest job' });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => addAd(staff)));
  await openApp(staff);
  await pressButton(page, 'Job ads');

  await expect(async () => {
    await getAdCards(page).last().scrollIntoViewIfNeeded();
    expect(await getAdCards(page).last().textContent()).toContain('Oldest job');
  }).toPass();
});

test("search finds an ad by its town's Hebrew name", async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff);
  await addAd(staff, { title: 'Pool attendant', city: 'Eilat' });
  await openApp(staff);
  await pressButton(page, 'Job ads');

  await getField(page, 'Search ads').fill('אילת');

  await expect(getAdCards(page)).toHaveText([/Pool attendant/]);
});

test.describe('after a conflicting save', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const colleague = await createStaff(backend);
    const ad = await addAd(colleague);
    await openApp(await createStaff(backend));
    await openAdEditor(page);
    await colleague.sendRequest(staffAdEndpoints.update, {
      params: { id: ad.id },
      body: { ...ad, title: 'Their title' },
    });
    await getField(page, 'Job title').fill('My title');
    await pressButton(page, 'Save changes');
    await expect(page.getByRole('heading', { name: 'Someone else changed this' })).toBeVisible();
  });

  test('the typed text is kept and can overwrite the other version', async ({ page }) => {
    await pressButton(page, 'Keep editing');
    await expect(getField(page, 'Job title')).toHaveValue('My title');

    await pressButton(page, 'Save changes');
    await pressButton(page, /Save my version/);

    await expect(getAdCards(page)).toHaveText([/My title/]);
  });

  test('the other version can be loaded, edited and saved', async ({ page }) => {
    await pressButton(page, /Load their version/);
    await expect(getField(page, 'Job title')).toHaveValue('Their title');

    await getField(page, 'Employer').fill('Sorbet Bar');
    await pressButton(page, 'Save changes');

    await expect(getAdCards(page)).toHaveText([/Their title.*Sorbet Bar/]);
  });
});
