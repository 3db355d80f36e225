import type { Page } from '@playwright/test';
import { pressButton } from './actions';
import { readOpenedLink } from './standIns';

export function getAdCards(page: Page) {
  return page.getByRole('button', { name: /an hour [\d.]+ km/ });
}

export async function continueToContact(page: Page) {
  await pressButton(page, 'Continue to contact');
  return readOpenedLink(page);
}

export async function openMyJobsFromSheet(page: Page) {
  await pressButton(page, 'Close');
  await pressButton(page, /Saved to My jobs/);
}
