import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { type Backend, requestCode, startBackend } from '@/dev/backend';
import type { Account } from '@/dev/samples/accounts';
import { createTestDatabase } from '@/test/support/testDatabase';
import { monitorContext } from './monitorContext';

interface TestFixtures {
  /** Set it for tests that change or count what all users share: ads, articles, rates, the inbox. */
  hasOwnBackend: boolean;
  backend: Backend;
  /** Console errors and non-loopback requests. A test fails unless it ends with none. */
  problems: string[];
  /** Opens the app in `page`, signed in as `account` or else on Welcome. */
  openApp: (account?: Account) => Promise<void>;
  /** Like `openApp`, in a new browser context with storage of its own. */
  openOtherPhone: (account?: Account, options?: BrowserContextOptions) => Promise<Page>;
}

async function provideNewBackend(provide: (backend: Backend) => Promise<void>) {
  const database = await createTestDatabase();
  try {
    const backend = await startBackend(database.url);
    await provide(backend);
    await backend.close();
  } finally {
    await database.drop();
  }
}

export async function loadApp(page: Page, backend: Backend, account?: Account) {
  const challengeAnswer = account && (await requestCode(backend, account.user.contact));
  await page.goto(
    `${process.env.APP_URL}/?${new URLSearchParams({ apiUrl: backend.url, ...challengeAnswer })}`,
  );
  await page.getByRole('button').first().waitFor();
}

export const test = base.extend<TestFixtures, { workerBackend: Backend }>({
  hasOwnBackend: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  workerBackend: [({}, provide) => provideNewBackend(provide), { scope: 'worker' }],

  backend: ({ hasOwnBackend, workerBackend }, provide) =>
    hasOwnBackend ? provideNewBackend(provide) : provide(workerBackend),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async problems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  async context({ backend, problems, context }, provide) {
    await monitorContext(context, backend.url, problems);
    await provide(context);
  },

  openApp: ({ page, backend }, provide) => provide((account) => loadApp(page, backend, account)),

  async openOtherPhone({ browser, backend, problems }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await monitorContext(context, backend.url, problems);
      const page = await context.newPage();
      await loadApp(page, backend, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
