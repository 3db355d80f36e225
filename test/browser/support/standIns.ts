import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { REMINDER_KEY, REMINDER_PERMISSION_KEY } from '@/dev/standIns/reminders';

/** Waits for the stand-in's dialog `title`, reads it with `read`, and closes it. */
async function readDialog<Content>(
  page: Page,
  title: string,
  read: (dialog: Locator) => Promise<Content>,
) {
  const dialog = page.locator(`dialog[aria-label="${title}"]`);
  const content = await read(dialog);
  await dialog.getByRole('button', { name: 'Close' }).click();
  return content;
}

export function readOpenedLink(page: Page) {
  return readDialog(page, 'Open link', (dialog) => dialog.locator('pre').innerText());
}

export function readSharedText(page: Page) {
  return readDialog(page, 'Share text', (dialog) => dialog.locator('pre').innerText());
}

export function readSharedPdf(page: Page) {
  return readDialog(page, 'Share PDF', async (dialog) => ({
    fileName: await dialog.locator('iframe').getAttribute('title'),
    html: await dialog.locator('iframe').getAttribute('srcdoc'),
  }));
}

export function readSharedFile(page: Page) {
  return readDialog(page, 'Share file', async (dialog) => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      dialog.getByRole('link', { name: 'Download' }).click(),
    ]);
    return {
      fileName: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  });
}

/** Resolves to null while no reminder is scheduled. */
export function getScheduledReminder(page: Page) {
  return page.evaluate((key) => JSON.parse(sessionStorage.getItem(key) ?? 'null'), REMINDER_KEY);
}

export function denyReminderPermission(page: Page) {
  return page.evaluate((key) => sessionStorage.setItem(key, 'denied'), REMINDER_PERMISSION_KEY);
}

export function tapReminder(page: Page) {
  return page.evaluate(() => window.postMessage({ type: 'tapReminder' }));
}
