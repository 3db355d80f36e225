import { startPanel } from '@/dev/panel/startPanel';
import { seedSampleData } from '@/dev/samples/seedSampleData';
import { expect, test } from './support/fixtures';

test.use({ hasOwnBackend: true, viewport: { width: 900, height: 860 } });

let panel;

test.beforeEach(async ({ page, backend }) => {
  await seedSampleData(backend);
  panel = await startPanel(backend, process.env.APP_URL, 0);
  await page.goto(panel.listeningOrigin);
});

test.afterEach(async ({ page }) => {
  await page.close();
  await panel.close();
});

test('one tap signs in as the sample teen, and another switches to staff', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.getByRole('link', { name: 'Sample teen' }).click();
  await expect(app.getByText('Corner Café').first()).toBeVisible();

  await page.getByRole('link', { name: 'Sample staff member' }).click();
  await expect(app.getByText('Maya').first()).toBeAttached();
});

test('the 401 switch returns the app to Welcome', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.getByRole('checkbox', { name: 'Answer with a 401' }).check();
  await page.getByRole('link', { name: 'Sample teen' }).click();
  await expect(app.getByText('Please sign in again')).toBeVisible();
});
