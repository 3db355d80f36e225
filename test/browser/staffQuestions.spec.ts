import type { Page } from '@playwright/test';
import { type Account, createStaff, createTeen } from '@/dev/samples/accounts';
import { addAd } from '@/dev/samples/records';
import { questionEndpoints, staffQuestionEndpoints } from '@/domain/api/questions';
import { listQuestionsIn } from '@/domain/board/questions';
import type { Language } from '@/domain/records/fields';
import { STARTER_QUESTIONS } from '@/server/starter/questions';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ hasOwnBackend: true });

function getQuestionField(page: Page, position: number) {
  return page.getByRole('textbox', { name: `Question ${position}`, exact: true });
}

async function listStoredTexts(account: Account, language: Language) {
  const questions = await account.sendRequest(questionEndpoints.list, {});
  return listQuestionsIn(questions, language).map(({ text }) => text);
}

test('a teen sees the questions as staff reorder, remove and add them', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff);
  await openApp(staff);
  await pressButton(page, 'Questions');

  await pressButton(page, 'Remove question 1');
  await pressButton(page, 'Move question 2 up');
  await pressButton(page, 'Move question 2 down');
  await pressButton(page, 'Add a question');
  await getQuestionField(page, STARTER_QUESTIONS.en.length).fill('Is there a uniform?');
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  const teenPage = await openOtherPhone(await createTeen(backend));
  await openDrawerEntry(teenPage, 'JobBoard');
  await pressButton(teenPage, /Counter staff/);
  await pressButton(teenPage, 'Contact');
  const [, second, third, fourth, ...remaining] = STARTER_QUESTIONS.en;
  await expect(teenPage.getByRole('checkbox')).toContainText([
    third,
    fourth,
    second,
    ...remaining,
    'Is there a uniform?',
  ]);
  await expect(teenPage.getByRole('checkbox')).toHaveCount(STARTER_QUESTIONS.en.length);
});

test('switching language with unsaved changes asks first', async ({ page, backend, openApp }) => {
  await openApp(await createStaff(backend));
  await pressButton(page, 'Questions');
  await pressButton(page, 'Move question 1 down');

  await page.getByRole('radio', { name: 'עברית' }).click();
  await pressButton(page, 'Leave');

  await expect(getQuestionField(page, 1)).toHaveValue(STARTER_QUESTIONS.he[0]);
});

test("saving over a colleague's change needs a confirmation", async ({
  page,
  backend,
  openApp,
}) => {
  const colleague = await createStaff(backend);
  await openApp(await createStaff(backend));
  await pressButton(page, 'Questions');
  await getQuestionField(page, 1).fill('My question?');
  await colleague.sendRequest(staffQuestionEndpoints.replace, {
    params: { language: 'en' },
    body: { texts: ['Their question?'], previousTexts: STARTER_QUESTIONS.en },
  });

  await pressButton(page, 'Save');
  await pressButton(page, /Save my version/);

  await expect
    .poll(() => listStoredTexts(colleague, 'en'))
    .toEqual(['My question?', ...STARTER_QUESTIONS.en.slice(1)]);
});
