import { createStaff, createTeen } from '@/dev/samples/accounts';
import { staffArticleEndpoints } from '@/domain/api/library';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { findArticle } from './support/libraryData';
import { readOpenedLink } from './support/standIns';

const TRIAL_SHIFT_TITLE = /^Do I get paid for a trial shift/;
let staff;

test.use({ hasOwnBackend: true });

test.beforeEach(async ({ page, backend, openApp }) => {
  staff = await createStaff(backend);
  await openApp(staff);
  await pressButton(page, 'Articles');
});

function getBodyField(page) {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

test('a teen reads a staff edit, with its inserted amount filled in', async ({
  page,
  backend,
  openOtherPhone,
}) => {
  await pressButton(page, TRIAL_SHIFT_TITLE);
  await getBodyField(page).fill('Travel too, up to:');
  await pressButton(page, 'Insert amount');
  await pressButton(page, /^Most travel pay for a day/);
  await pressButton(page, 'Save');
  await expect(getBodyField(page)).toBeHidden();

  const teenPage = await openOtherPhone(await createTeen(backend));
  await openDrawerEntry(teenPage, 'Library');
  await pressButton(teenPage, TRIAL_SHIFT_TITLE);
  await expect(teenPage.getByText('Travel too, up to:₪22.60').last()).toBeVisible();
});

test("a new article's link opens through the phone", async ({ page }) => {
  await pressButton(page, 'Add an article');
  await page.getByRole('textbox', { name: 'Title' }).fill('Is there a hotline?');
  await getBodyField(page).fill('Call us');
  await getBodyField(page).selectText();
  await pressButton(page, 'Link');
  await page.getByRole('textbox', { name: 'Link address' }).fill('tel:031234567');
  await pressButton(page, 'Add link');
  await pressButton(page, 'Save');
  await expect(getBodyField(page)).toBeHidden();

  await pressButton(page, 'Back');
  await openDrawerEntry(page, 'Library');
  await page.getByRole('searchbox').fill('hotline');
  await pressButton(page, /^Is there a hotline/);
  await page.getByRole('link', { name: 'Call us' }).click();
  expect(await readOpenedLink(page)).toBe('tel:031234567');
});

test('an unknown placeholder is refused by name', async ({ page }) => {
  await pressButton(page, TRIAL_SHIFT_TITLE);
  await getBodyField(page).fill('At least {{minWage19}}');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText("{{minWage19}} isn't an amount");
});

test('a topic that another article has is refused beside its field', async ({ page }) => {
  await pressButton(page, TRIAL_SHIFT_TITLE);
  await page.getByRole('combobox', { name: 'Linked topic' }).selectOption('tips');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'Another article in this language has this topic',
  );
});

test('an article is deleted after a confirmation', async ({ page }) => {
  await pressButton(page, TRIAL_SHIFT_TITLE);
  await pressButton(page, 'Delete article');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^Am I old enough/ })).toBeVisible();
  await expect(page.getByRole('button', { name: TRIAL_SHIFT_TITLE })).toBeHidden();
});

test('an edit can restore an article that a colleague deleted meanwhile', async ({ page }) => {
  await pressButton(page, TRIAL_SHIFT_TITLE);
  await getBodyField(page).fill('My text');
  const { id } = await findArticle(staff, 'trialShift');
  await staff.sendRequest(staffArticleEndpoints.delete, { params: { id } });
  await pressButton(page, 'Save');
  await pressButton(page, /^Save my version/);

  await expect
    .poll(async () => (await findArticle(staff, 'trialShift'))?.body)
    .toContain('My text');
});

test.describe('after a colleague saves first', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, TRIAL_SHIFT_TITLE);
    await getBodyField(page).fill('My text');
    const article = await findArticle(staff, 'trialShift');
    await staff.sendRequest(staffArticleEndpoints.update, {
      params: { id: article.id },
      body: { ...article, body: '<p>Their text</p>' },
    });
    await pressButton(page, 'Save');
  });

  test('"Save my version" stores my text and closes the editor', async ({ page }) => {
    await pressButton(page, /^Save my version/);

    await expect(page.getByRole('button', { name: 'Add an article' })).toBeVisible();
    expect((await findArticle(staff, 'trialShift')).body).toContain('My text');
  });

  test('"Load their version" puts their text in the editor', async ({ page }) => {
    await pressButton(page, /^Load their version/);

    await expect(getBodyField(page)).toHaveText('Their text');
  });
});
