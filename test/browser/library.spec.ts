import { createStaff, createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { staffArticleEndpoints } from '@/domain/api/library';
import { addDays } from '@/domain/calendar';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openHours, openJobMenuItem, TODAY } from './support/hoursActions';
import { addRateTable, findArticle } from './support/libraryData';

async function searchOffline(page, query) {
  await openDrawerEntry(page, 'Library');
  const articles = page.getByRole('button', { name: '?' });
  await articles.first().waitFor();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill(query);
  return articles;
}

test('a misspelt search finds and opens its article offline', async ({
  page,
  backend,
  openApp,
}) => {
  await openApp(await createTeen(backend));
  const results = await searchOffline(page, 'trail shfit');

  await expect(results.first()).toContainText('Do I get paid for a trial shift?');
  await results.first().click();
  await expect(page.getByText('A trial shift is work, and so is training.')).toBeVisible();
});

test('hebrew: a search with a prefix and a typo finds its article offline', async ({
  backend,
  openOtherPhone,
}) => {
  const page = await openOtherPhone(await createTeen(backend), { locale: 'he-IL' });
  const results = await searchOffline(page, 'והפיצוים');

  await expect(results.first()).toContainText('מגיעים לי פיצויי פיטורים?');
  await results.first().click();
  await expect(page.getByText('הזכאות קבועה בחוק פיצויי פיטורים, 1963.')).toBeVisible();
});

test('a category shows only its own articles', async ({ page, backend, openApp }) => {
  await openApp(await createTeen(backend));
  await openDrawerEntry(page, 'Library');
  await page.getByRole('radio', { name: 'Time off' }).click();

  await expect(page.getByRole('button', { name: '?' })).toHaveText([/vacation days/, /sick/]);
});

test.describe('after staff change shared content', () => {
  test.use({ hasOwnBackend: true });

  async function openTravelArticleFromPayslip(page, backend, openApp) {
    const teen = await createTeen(backend);
    await addShifts(teen, await addWorkplace(teen, { travelPerDay: 12 }), [{ date: TODAY }]);
    await openApp(teen);
    await openHours(page);
    await openJobMenuItem(page, 'Payslip simulation');
    await pressButton(page, /^Travel/);
  }

  async function deleteTravelArticles(backend, languages) {
    const staff = await createStaff(backend);
    for (const language of languages) {
      const { id } = await findArticle(staff, 'travel', language);
      await staff.sendRequest(staffArticleEndpoints.delete, { params: { id } });
    }
  }

  test("an article shows the wage of today's table, not tomorrow's", async ({
    page,
    backend,
    openApp,
  }) => {
    const staff = await createStaff(backend);
    await addRateTable(staff, TODAY, 41.5);
    await addRateTable(staff, addDays(TODAY, 1), 45);
    await openApp(await createTeen(backend));
    await openDrawerEntry(page, 'Library');
    await pressButton(page, /^What is my minimum wage/);

    await expect(page.getByText('Age 17: ₪41.50')).toBeVisible();
  });

  test('a topic with no English article opens the Hebrew one', async ({
    page,
    backend,
    openApp,
  }) => {
    await deleteTravelArticles(backend, ['en']);
    await openTravelArticleFromPayslip(page, backend, openApp);

    await expect(page.getByRole('heading', { name: 'מי משלם על הנסיעות' })).toHaveCSS(
      'direction',
      'rtl',
    );
  });

  test('a topic with no article leads on to the library', async ({ page, backend, openApp }) => {
    await deleteTravelArticles(backend, ['en', 'he']);
    await openTravelArticleFromPayslip(page, backend, openApp);
    await pressButton(page, 'Open the library');

    await expect(page.getByRole('searchbox', { name: 'Search the library' })).toBeVisible();
  });
});
