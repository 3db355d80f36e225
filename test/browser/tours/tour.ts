import { expect } from '@playwright/test';
import { createTeen } from '@/dev/samples/accounts';
import { SAMPLE_CONTACTS, seedSampleData } from '@/dev/samples/seedSampleData';
import { createI18n } from '@/locales/createI18n';
import { loadApp } from '../support/fixtures';

// A tour walks through a group of screens in either language and calls `visit` on each.
// The accessibility tests and the screenshot script both run every tour.

export const BROWSER_LOCALES = { en: 'en-GB', he: 'he-IL' };

export function createTourContext(page, backend, language, inspectScreen) {
  const { t } = createI18n(language);
  const press = (name) => page.getByRole('button', { name }).first().click();
  return {
    page,
    backend,
    t,
    press,
    goBack: () => page.getByRole('button', { name: t('common.back'), exact: true }).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    fill: (name, text) => page.getByRole('textbox', { name }).first().fill(text),
    async closeDialog() {
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    openApp: (account) => loadApp(page, backend, account),
    openAsNewTeen: async () => loadApp(page, backend, await createTeen(backend)),
    async openAsSample(role) {
      await seedSampleData(backend);
      await loadApp(page, backend, { user: { contact: SAMPLE_CONTACTS[role] } });
    },
    /** Waits for `expectedText`, which proves that the intended screen is showing. */
    async visit(screenName, expectedText) {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await inspectScreen(screenName);
    },
  };
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
  );
}
