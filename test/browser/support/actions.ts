import { expect, type Page } from '@playwright/test';
import type { DrawerParamList } from '@/constants/routes';
import { type Backend, getCatcher } from '@/dev/backend';
import { isEmailContact } from '@/domain/records/user';
import { auth as englishAuth } from '@/locales/en/auth';
import { common as englishCommon } from '@/locales/en/common';
import { auth as hebrewAuth } from '@/locales/he/auth';
import { common as hebrewCommon } from '@/locales/he/common';
import { normalizeContact } from '@/server/messaging/contacts';

async function getStrings(page: Page) {
  const language = await page.locator('html').getAttribute('lang');
  return language === 'he'
    ? { auth: hebrewAuth, common: hebrewCommon }
    : { auth: englishAuth, common: englishCommon };
}

/** A string `name` must match the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Signs in from Welcome with the code that reaches the mail or SMS catcher. */
export async function signInThroughUi(page: Page, backend: Backend, typedContact: string) {
  const { auth } = await getStrings(page);
  const contact = normalizeContact(typedContact);
  const channel = isEmailContact(contact) ? 'email' : 'phone';
  const catcher = getCatcher(backend, contact);
  catcher.markAllRead(contact);

  await page.getByRole('radio', { name: auth.channels[channel] }).click();
  await page.getByRole('textbox', { name: auth.contactLabels[channel] }).fill(typedContact);
  await pressButton(page, auth.sendCode);
  const codeField = page.getByRole('textbox', { name: auth.codeLabel });
  await codeField.fill(await catcher.waitForCode(contact));
  await pressButton(page, auth.signIn);
  await expect(codeField).toBeHidden();
}

export async function openDrawerEntry(page: Page, routeName: keyof DrawerParamList) {
  const { common } = await getStrings(page);
  await pressButton(page, common.openMenu);
  await page
    .getByRole('navigation')
    .getByRole('button', { name: common.destinations[routeName] })
    .click();
  await expect(page.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();
}

/** Sets the date or time field `label` to `value`, given as `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  const { common } = await getStrings(page);
  await page
    .getByRole('button', { name: `${label}: ` })
    .first()
    .click();
  const input = page.locator('input').and(page.getByLabel(label, { exact: true }));
  await input.fill(value);
  await pressButton(page, common.done);
  await expect(input).toBeHidden();
}
