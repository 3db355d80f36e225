import type { Page } from '@playwright/test';
import type { Backend } from '@/dev/backend';
import { createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { PAST_MONDAY } from './hoursActions';

/** A teen on 40 an hour with one shift last month, on a Monday from 16:00 to 20:00. */
export async function createWorkingTeen(backend: Backend) {
  const teen = await createTeen(backend);
  const job = await addWorkplace(teen);
  await addShifts(teen, job, [{ date: PAST_MONDAY, start: '16:00', end: '20:00' }]);
  return { teen, job };
}

/** Stops the phone's clock at `time` on `date`, in the browser's time zone. */
export async function setPhoneTime(page: Page, date: string, time: string) {
  await page.clock.setFixedTime(await page.evaluate((text) => Date.parse(text), `${date}T${time}`));
}

/** The number of presses that the page receives while `interact` runs. */
export async function countTaps(page: Page, interact: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await interact();
  return counter.evaluate((state) => state.tapCount);
}
