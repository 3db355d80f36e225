import { expect, type Locator, type Page } from '@playwright/test';
import { addDays, getMonth, getWeekStart, offsetMonth } from '@/domain/calendar';
import { getTodayInIsrael } from '@/server/time';
import { openDrawerEntry, pickDateTime, pressButton } from './actions';

export const TODAY = getTodayInIsrael();
/** A Monday of last month, early enough for the 19 days after it to be in that month too. */
export const PAST_MONDAY = addDays(getWeekStart(`${offsetMonth(getMonth(TODAY), -1)}-08`), 1);

interface ShiftInput {
  date?: string;
  start: string;
  end: string;
  breakMin?: string;
  note?: string;
}

export async function openHours(page: Page) {
  await openDrawerEntry(page, 'MyJobs');
  await pressButton(page, /^Corner Café/);
}

export async function openJobMenuItem(page: Page, title: string) {
  await pressButton(page, 'Job menu');
  await pressButton(page, title);
}

/** Opens the shift form from Hours, fills it in and presses Save. */
export async function submitShift(
  page: Page,
  { date, start, end, breakMin = '', note = '' }: ShiftInput,
) {
  await pressButton(page, 'Add shift');
  if (date) await pickDateTime(page, 'Date', date);
  await pickDateTime(page, 'Start', start);
  await pickDateTime(page, 'End', end);
  await page.getByRole('textbox', { name: 'Unpaid break' }).fill(breakMin);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await pressButton(page, 'Save');
}

export function getShiftRow(page: Page, timeRange: string) {
  return page.getByRole('button', { name: timeRange });
}

export function expectMonthStat(
  page: Page,
  label: 'Hours' | 'Shifts' | 'Gross, estimate',
  value: string,
) {
  return expect(page.getByRole('group', { name: `${label}: ` })).toHaveAccessibleName(
    `${label}: ${value}`,
  );
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 10 });
  await mouse.up();
}
