import { createTeen, createUniqueEmail } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { authEndpoints } from '@/domain/api/auth';
import { meEndpoints } from '@/domain/api/me';
import { openDrawerEntry, pressButton, signInThroughUi } from './support/actions';
import { expect, test } from './support/fixtures';

let teen;

test.beforeEach(async ({ page, backend, openApp }) => {
  teen = await createTeen(backend);
  const job = await addWorkplace(teen);
  await addShifts(teen, job, [{ date: job.startDate }]);
  await openApp(teen);
  await expect(page.getByText('Corner Café')).toBeVisible();
  await openDrawerEntry(page, 'Profile');
});

async function deleteMyData(page) {
  await pressButton(page, /Delete my data/);
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
}

function listStorageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage));
}

test('check 12: Delete my data signs out and empties the local store', async ({ page }) => {
  await deleteMyData(page);

  await expect(page.getByText('deleted from this phone and from our server')).toBeVisible();
  expect(await listStorageKeys(page)).toEqual([]);
});

test('a deletion made offline reaches the server after a restart', async ({ page, backend }) => {
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await deleteMyData(page);
  await expect(page.getByText('keep it installed')).toBeVisible();

  await page.unroute(`${backend.url}/**`);
  await page.reload();

  await expect(page.getByText('deleted from this phone and from our server')).toBeVisible();
  await expect(teen.sendRequest(meEndpoints.get, {})).rejects.toMatchObject({
    code: 'account_deleted',
  });
});

test('a deletion made on another phone wipes this one', async ({ page }) => {
  await teen.sendRequest(meEndpoints.delete, {});
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
});

test('a 401 returns to Welcome and says why', async ({ page, backend }) => {
  await pressButton(page, /^Backup/);
  const syncResponse = page.waitForResponse(/\/sync/);
  await pressButton(page, 'Back up now');
  const token = (await syncResponse).request().headers().authorization.replace('Bearer ', '');
  await backend.api.sendRequest(authEndpoints.signOut, {}, token);
  await page.reload();

  await expect(page.getByText('Please sign in again. Your shifts are safe.')).toBeVisible();
});

test("the next user of the phone sees none of the previous user's jobs", async ({
  page,
  backend,
}) => {
  const sibling = await createTeen(backend);
  await addWorkplace(sibling, { employer: 'Fresh Market' });
  await pressButton(page, /Sign out/);
  await pressButton(page, 'Sign out');
  await signInThroughUi(page, backend, sibling.user.contact);

  await expect(page.getByText('Fresh Market')).toBeVisible();
  await expect(page.getByText('Corner Café')).toHaveCount(0);
});

test('a verified new contact replaces the old one', async ({ page, backend }) => {
  const newContact = createUniqueEmail();
  await pressButton(page, /Phone or e-mail/);
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox').fill(newContact);
  await pressButton(page, 'Send code');
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await backend.mail.waitForCode(newContact));
  await pressButton(page, 'Confirm change');

  await expect(page.getByRole('button', { name: /Phone or e-mail/ })).toContainText(newContact);
});

test('leaving an edited form asks first, and staying keeps the text', async ({ page }) => {
  await pressButton(page, /Edit profile/);
  await page.getByRole('textbox', { name: /Name/ }).fill('Dana');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: /Name/ })).toHaveValue('Dana');
});

test('the chosen language survives a restart', async ({ page }) => {
  await pressButton(page, /Language/);
  await page.getByRole('radio', { name: 'עברית' }).click();
  await expect(page.getByRole('heading', { name: 'פרופיל' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'פתיחת התפריט' })).toBeVisible();
});

test("pressing the current screen's drawer entry closes the drawer", async ({ page }) => {
  await openDrawerEntry(page, 'Profile');

  await expect(page.getByRole('navigation')).toHaveCount(0);
});
