import type { Page } from '@playwright/test';
import { type Account, createStaff, createTeen } from '@/dev/samples/accounts';
import { addAd } from '@/dev/samples/records';
import { syncEndpoint } from '@/domain/api/sync';
import { openDrawerEntry, pressButton } from './support/actions';
import { continueToContact, openMyJobsFromSheet } from './support/boardActions';
import { expect, test } from './support/fixtures';

test.use({ hasOwnBackend: true });

async function openQuestionsSheet(page: Page) {
  await openDrawerEntry(page, 'JobBoard');
  await pressButton(page, /Counter staff/);
  await pressButton(page, 'Contact');
}

async function reconnectAndSync(page: Page) {
  await Promise.all([page.waitForResponse(/\/workplaces$/), page.context().setOffline(false)]);
}

async function listStoredWorkplaces(teen: Account) {
  const { workplaces } = await teen.sendRequest(syncEndpoint, { query: { since: 0 } });
  return workplaces;
}

test('contacting an ad again and from another phone keeps one job', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  await addAd(await createStaff(backend));
  const teen = await createTeen(backend);
  await openApp(teen);
  const otherPage = await openOtherPhone(teen);
  await openQuestionsSheet(page);
  await openQuestionsSheet(otherPage);
  await otherPage.context().setOffline(true);

  await Promise.all([page.waitForResponse(/\/workplaces$/), continueToContact(page)]);
  await continueToContact(page);
  await continueToContact(otherPage);
  await reconnectAndSync(otherPage);

  expect(await listStoredWorkplaces(teen)).toMatchObject([
    { employer: 'Gelato Bar', status: 'applied' },
  ]);
});

test('contacting an ad from a stale phone does not undo "I got the job"', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  await addAd(await createStaff(backend));
  const teen = await createTeen(backend);
  await openApp(teen);
  const stalePage = await openOtherPhone(teen);
  await openQuestionsSheet(stalePage);
  await stalePage.context().setOffline(true);
  await openQuestionsSheet(page);
  await continueToContact(page);
  await openMyJobsFromSheet(page);
  await pressButton(page, /I got the job/);
  await page.getByRole('textbox', { name: 'Hourly wage' }).fill('61');
  await pressButton(page, 'Save');
  await expect.poll(() => listStoredWorkplaces(teen)).toMatchObject([{ status: 'active' }]);

  await continueToContact(stalePage);
  await reconnectAndSync(stalePage);

  expect(await listStoredWorkplaces(teen)).toMatchObject([{ status: 'active', hourlyWage: 61 }]);
});
