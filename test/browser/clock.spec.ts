import type { Page } from '@playwright/test';
import { addDays } from '@/domain/calendar';
import { pickDateTime, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { countTaps, createWorkingTeen, setPhoneTime } from './support/homeActions';
import { expectMonthStat, PAST_MONDAY } from './support/hoursActions';

const TUESDAY = addDays(PAST_MONDAY, 1);

async function pressAt(page: Page, time: string, name: string) {
  await setPhoneTime(page, TUESDAY, time);
  await pressButton(page, name);
}

function expectLoggedToday(page: Page, summary: string) {
  return expect(page.getByRole('button', { name: `Today is logged ${summary}` })).toBeVisible();
}

test.beforeEach(async ({ page, backend, openApp }) => {
  await setPhoneTime(page, TUESDAY, '15:00');
  await openApp((await createWorkingTeen(backend)).teen);
});

test('taps: clocking in and out takes 2', async ({ page }) => {
  const tapCount = await countTaps(page, async () => {
    await pressAt(page, '15:02', 'Clock in');
    await pressAt(page, '19:47', 'Clock out');
  });

  await expectLoggedToday(page, '15:02–19:47 · 4:45 h');
  expect(tapCount).toBe(2);
});

test('the clock and its break survive a restart with no server', async ({ page, backend }) => {
  await pressAt(page, '15:00', 'Clock in');
  await pressAt(page, '17:00', 'Start break');
  await expect(page.getByText('On a break since 17:00')).toBeVisible();

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await pressAt(page, '17:30', 'End break');
  await pressAt(page, '20:00', 'Clock out');

  await expectLoggedToday(page, '15:00–20:00 · 4:30 h');
});

test('a forgotten clock-out asks for the real end', async ({ page }) => {
  await pressAt(page, '15:00', 'Clock in');
  await setPhoneTime(page, addDays(TUESDAY, 1), '16:00');
  await pressButton(page, 'Clock out');

  await expect(page.getByRole('heading', { name: 'When did you finish?' })).toBeVisible();
  await pickDateTime(page, 'End', '20:00');
  await pressButton(page, 'Save shift');

  await expect(page.getByRole('button', { name: /^Tue, .*: 5 h$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test('a break left running is confirmed before it costs hours', async ({ page }) => {
  await pressAt(page, '15:00', 'Clock in');
  await pressAt(page, '17:00', 'Start break');
  await pressAt(page, '20:00', 'Clock out');

  await page.getByRole('textbox', { name: 'Unpaid break' }).fill('15');
  await pressButton(page, 'Save shift');

  await expectLoggedToday(page, '15:00–20:00 · 4:45 h');
});

test('a clock-out that overlaps a logged shift keeps the clock', async ({ page }) => {
  await pressButton(page, 'Log today, 16:00–20:00');
  await pressAt(page, '19:00', 'Clock in');
  await pressAt(page, '21:00', 'Clock out');
  await expect(page.getByText('This overlaps your shift')).toBeVisible();

  await pressButton(page, 'Close');

  await expect(page.getByText('Clocked in at 19:00')).toBeVisible();
});

test('Undo after a clock-out restarts the same clock', async ({ page }) => {
  await pressAt(page, '15:00', 'Clock in');
  await pressAt(page, '16:00', 'Clock out');

  await pressButton(page, 'Undo');

  await expect(page.getByText('Clocked in at 15:00')).toBeVisible();
  await expectMonthStat(page, 'Hours', '4:00');
});

test('a discarded clock saves no shift', async ({ page }) => {
  await pressAt(page, '15:00', 'Clock in');
  await pressAt(page, '16:00', 'Discard');

  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
  await expectMonthStat(page, 'Hours', '4:00');
});
