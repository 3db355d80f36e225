import { createStaff, createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { helpEndpoints, staffHelpEndpoints } from '@/domain/api/help';
import { openDrawerEntry, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ hasOwnBackend: true });

const DESCRIPTION = 'My trial shift was not paid <b>at all</b>';

async function fillHelpForm(page) {
  await openDrawerEntry(page, 'Help');
  await pressButton(page, 'New request');
  await page.getByRole('combobox', { name: 'Topic' }).selectOption({ label: 'Pay' });
  await page.getByRole('textbox', { name: 'What happened?' }).fill(DESCRIPTION);
}

function createRequest(teen, overrides = {}) {
  return teen.sendRequest(helpEndpoints.create, {
    body: { topic: 'pay', body: DESCRIPTION, ...overrides },
  });
}

async function createSharedRequest(teen) {
  const job = await addWorkplace(teen, { hourlyWage: 40 });
  await addShifts(teen, job, [{ date: job.startDate, start: '08:00', end: '12:00' }]);
  return createRequest(teen, { workplaceId: job.id, shareData: true });
}

async function openInboxRequest(page) {
  await pressButton(page, 'Help inbox');
  await pressButton(page, /trial shift/);
}

test('check 11: a submitted request shows as open and reaches the staff inbox', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  await openApp(await createTeen(backend));
  await fillHelpForm(page);
  await pressButton(page, 'Send request');
  await expect(page.getByRole('heading', { name: 'Help request' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: DESCRIPTION })).toContainText('Open');
  await expect(page.getByRole('button', { name: 'New request' })).toBeVisible();

  const staffPage = await openOtherPhone(await createStaff(backend));
  await pressButton(staffPage, 'Help inbox');
  await expect(staffPage.getByRole('button', { name: DESCRIPTION })).toContainText('Open');
});

test('consent is off by default', async ({ page, backend, openApp }) => {
  const teen = await createTeen(backend);
  await addWorkplace(teen);
  await openApp(teen);
  await fillHelpForm(page);
  await page.getByRole('combobox', { name: /Related job/ }).selectOption({ label: 'Corner Café' });

  await expect(page.getByRole('checkbox', { name: /Share this job/ })).not.toBeChecked();
});

test('a draft that could not be sent survives a restart', async ({ page, backend, openApp }) => {
  await openApp(await createTeen(backend));
  await fillHelpForm(page);
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toContainText("can't reach the server");

  await page.reload();
  await openDrawerEntry(page, 'Help');
  await pressButton(page, 'Continue your draft');
  await expect(page.getByRole('textbox', { name: 'What happened?' })).toHaveValue(DESCRIPTION);
});

test('a retry after a lost response makes no second request', async ({
  page,
  backend,
  openApp,
}) => {
  const teen = await createTeen(backend);
  await openApp(teen);
  await fillHelpForm(page);
  let isResponseLost = true;
  await page.route(`${backend.url}/help`, async (route) => {
    if (!isResponseLost || route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toBeVisible();

  isResponseLost = false;
  await pressButton(page, 'Send request');
  await expect(page.getByRole('heading', { name: 'Help request' })).toBeVisible();
  expect(await teen.sendRequest(helpEndpoints.list, {})).toHaveLength(1);
});

test('a staff reply is unread in the drawer until the teen opens it', async ({
  page,
  backend,
  openApp,
  openOtherPhone,
}) => {
  const teen = await createTeen(backend);
  await createRequest(teen);
  await openApp(await createStaff(backend));
  await openInboxRequest(page);
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('We will call them.');
  await pressButton(page, 'Send reply');
  await expect(page.getByRole('button', { name: 'Assigned to Maya', exact: true })).toBeVisible();

  const teenPage = await openOtherPhone(teen);
  await pressButton(teenPage, 'Open menu');
  await pressButton(teenPage, /Help 1 new/);
  await pressButton(teenPage, /trial shift/);
  await expect(teenPage.getByText('We will call them.')).toBeVisible();
  await expect(teenPage.getByText('1 new')).toHaveCount(0);
});

test('a closed request leaves the Open filter', async ({ page, backend, openApp }) => {
  await createRequest(await createTeen(backend));
  await openApp(await createStaff(backend));
  await openInboxRequest(page);
  await pressButton(page, 'Close request');
  await page.getByRole('dialog').getByRole('button', { name: 'Close request' }).click();
  await expect(page.getByRole('button', { name: 'Reopen request' })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(page.getByText('No requests here')).toBeVisible();
});

test("with consent, staff read the job's shifts and payslip", async ({
  page,
  backend,
  openApp,
}) => {
  await createSharedRequest(await createTeen(backend));
  await openApp(await createStaff(backend));
  await openInboxRequest(page);
  await pressButton(page, /Job records/);

  await expect(page.getByText('08:00–12:00')).toBeVisible();
  await page.getByRole('radio', { name: 'Payslip' }).click();
  await expect(page.getByText('4:00 h × ₪40.00')).toBeVisible();
});

test('a teen withdraws consent from the thread', async ({ page, backend, openApp }) => {
  const teen = await createTeen(backend);
  const { id } = await createSharedRequest(teen);
  await openApp(teen);
  await openDrawerEntry(page, 'Help');
  await pressButton(page, /trial shift/);
  const consent = page.getByRole('checkbox', { name: /Share this job/ });
  await consent.click();
  await expect(consent).not.toBeChecked();

  const staff = await createStaff(backend);
  await expect(
    staff.sendRequest(staffHelpEndpoints.getSharedJob, { params: { id } }),
  ).rejects.toMatchObject({ code: 'consent_required' });
});

test('a long thread opens at its newest reply', async ({ page, backend, openApp }) => {
  const teen = await createTeen(backend);
  const { id } = await createRequest(teen);
  for (const text of ['A long reply. '.repeat(200), 'The newest reply']) {
    await teen.sendRequest(helpEndpoints.reply, { params: { id }, body: { text } });
  }
  await openApp(teen);
  await openDrawerEntry(page, 'Help');
  await pressButton(page, /trial shift/);

  await expect(page.getByText('The newest reply')).toBeInViewport();
});

test('a reply typed while staff close the request moves to a new request', async ({
  page,
  backend,
  openApp,
}) => {
  const teen = await createTeen(backend);
  const staff = await createStaff(backend);
  const { id } = await createRequest(teen);
  await openApp(teen);
  await openDrawerEntry(page, 'Help');
  await pressButton(page, /trial shift/);
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('One more thing');

  await page.context().setOffline(true);
  await staff.sendRequest(staffHelpEndpoints.update, {
    params: { id },
    body: { status: 'closed' },
  });
  await page.context().setOffline(false);
  await pressButton(page, 'New request');

  await expect(page.getByRole('textbox', { name: 'What happened?' })).toHaveValue('One more thing');
});
