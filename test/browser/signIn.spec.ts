import { createTeen, createUniqueEmail, getBirthDateForAge } from '@/dev/samples/accounts';
import { addWorkplace } from '@/dev/samples/records';
import { meEndpoints } from '@/domain/api/me';
import { openDrawerEntry, pickDateTime, pressButton, signInThroughUi } from './support/actions';
import { expect, test } from './support/fixtures';

async function fillProfile(page, age) {
  await pickDateTime(page, 'Birth date', getBirthDateForAge(age));
  await pressButton(page, /^Town:/);
  await page.getByRole('textbox', { name: 'Search towns' }).fill(' haif');
  await page.getByRole('radio', { name: 'Haifa' }).click();
}

test('a new user signs in by e-mail and sets up a profile without location', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp();
  await signInThroughUi(page, backend, createUniqueEmail());
  await fillProfile(page, 16);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('status')).toContainText('centre of your town');
  await openDrawerEntry(page, 'Profile');
  await expect(page.getByText('16 years old · Haifa')).toBeVisible();
});

test('profile setup refuses age 12 and keeps the other answers', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp();
  await signInThroughUi(page, backend, createUniqueEmail());
  await fillProfile(page, 12);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('ages 13 to 18');
  await expect(page.getByRole('button', { name: 'Town: Haifa' })).toBeVisible();
});

for (const [channel, contact, typedContact] of [
  ['e-mail', 'dana@example.org', ' Dana@Example.org '],
  ['SMS', '+972522345678', '052-234 5678'],
]) {
  test(`signing in by ${channel} as "${typedContact}" reaches the existing account`, async ({
    page,
    backend,
    openApp,
  }) => {
    await addWorkplace(await createTeen(backend, { contact }));
    await openApp();
    await signInThroughUi(page, backend, typedContact);

    await expect(page.getByText('Corner Café').first()).toBeVisible();
  });
}

test('a wrong code is explained beside its field', async ({ page, backend, openApp }) => {
  const contact = createUniqueEmail();
  await openApp();
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox').fill(contact);
  await pressButton(page, 'Send code');
  const code = await backend.mail.waitForCode(contact);
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(code === '111111' ? '222222' : '111111');
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toContainText("That code isn't right");
});

test('the profile reads a desired wage of "32,5" as 32.50', async ({ page, backend, openApp }) => {
  const teen = await createTeen(backend);
  await openApp(teen);
  await openDrawerEntry(page, 'Profile');
  await pressButton(page, /Edit profile/);
  await page.getByRole('textbox', { name: /Hourly wage/ }).fill('32,5');
  await pressButton(page, 'Save');

  await expect.poll(async () => (await teen.sendRequest(meEndpoints.get, {})).minWage).toBe(32.5);
});
