import type { Page } from '@playwright/test';
import { createTeen } from '@/dev/samples/accounts';
import { addShifts, addWorkplace } from '@/dev/samples/records';
import { addDays } from '@/domain/calendar';
import { common as hebrewCommon } from '@/locales/he/common';
import { hours as hebrewHours } from '@/locales/he/hours';
import { FORMATTERS } from '@/utils/formatter';
import { openDrawerEntry, pickDateTime, pressButton, signInThroughUi } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectMonthStat,
  getShiftRow,
  openHours,
  PAST_MONDAY,
  submitShift,
  swipeLeft,
  TODAY,
} from './support/hoursActions';

const { formatDate } = FORMATTERS.en;

function getFieldError(page: Page) {
  return page.getByRole('alert');
}

test.describe('after signing in and adding a job', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend);
    await openApp();
    await signInThroughUi(page, backend, teen.user.contact);
    await openDrawerEntry(page, 'MyJobs');
    await pressButton(page, 'Add job');
    await page.getByRole('textbox', { name: 'Employer' }).fill('Corner Café');
    await page.getByRole('combobox', { name: 'Job type' }).selectOption('Food and cafés');
    await page.getByRole('textbox', { name: 'Hourly wage' }).fill('40');
    await pressButton(page, 'Save');
  });

  test('check 3: an overlapping shift is rejected', async ({ page }) => {
    await submitShift(page, { start: '10:00', end: '14:00' });
    await submitShift(page, { start: '13:00', end: '16:00' });
    await expect(getFieldError(page)).toHaveText(/overlaps your shift on .*10:00–14:00/);

    await pressButton(page, 'Back');
    await pressButton(page, 'Leave');
    await expectMonthStat(page, 'Shifts', '1');
  });

  test('check 4: a shift across midnight is saved on its start date', async ({ page }) => {
    await submitShift(page, { date: PAST_MONDAY, start: '22:00', end: '02:00', breakMin: '30' });

    await expectMonthStat(page, 'Hours', '3:30');
    await expect(
      page.getByRole('button', { name: `${formatDate(PAST_MONDAY)}: 3:30`, exact: true }),
    ).toBeVisible();
  });
});

test.describe('with a shift from 09:00 to 13:00', () => {
  test.beforeEach(async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend);
    const job = await addWorkplace(teen, { travelPerDay: 12 });
    await addShifts(teen, job, [{ date: PAST_MONDAY, start: '09:00', end: '13:00' }]);
    await openApp(teen);
    await openHours(page);
    await pressButton(page, 'Previous month');
  });

  test('a shift that touches it is saved, and travel is paid once', async ({ page }) => {
    await submitShift(page, { date: PAST_MONDAY, start: '13:00', end: '17:00' });

    await expectMonthStat(page, 'Shifts', '2');
    await expectMonthStat(page, 'Gross, estimate', '₪332.00');
  });

  test('a refused form keeps its input and saves once corrected', async ({ page }) => {
    await submitShift(page, { date: PAST_MONDAY, start: '22:00', end: '02:00' });
    await submitShift(page, {
      date: addDays(PAST_MONDAY, 1),
      start: '01:00',
      end: '03:00',
      note: 'Stock count',
    });
    await expect(getFieldError(page)).toContainText('22:00–02:00');

    await pickDateTime(page, 'Start', '02:00');
    await expect(getFieldError(page)).toBeHidden();
    await pressButton(page, 'Save');
    await expect(getShiftRow(page, '02:00–03:00')).toContainText('Stock count');
  });

  test('a break as long as the shift is refused', async ({ page }) => {
    await submitShift(page, { start: '16:00', end: '17:00', breakMin: ' 60 ' });

    await expect(getFieldError(page)).toHaveText('The break must be shorter than the shift.');
  });

  test('an empty day opens the form on that date with the last times', async ({ page }) => {
    const date = formatDate(addDays(PAST_MONDAY, 2));
    await pressButton(page, date);
    await pressButton(page, 'End +15 minutes');
    await expect(page.getByText('Paid time: 4:15 h')).toBeVisible();
    await pressButton(page, 'Save');

    await expect(getShiftRow(page, '09:00–13:15')).toContainText('₪182.00');
    await expect(page.getByRole('button', { name: `${date}: 4:15`, exact: true })).toBeVisible();
  });

  test('its day opens it for editing', async ({ page }) => {
    await pressButton(page, `${formatDate(PAST_MONDAY)}: 4 h`);
    await pickDateTime(page, 'End', '19:00');
    await pressButton(page, 'Save');

    await expect(getShiftRow(page, '09:00–19:00')).toContainText(/₪432.00.*Overtime/);
    await expectMonthStat(page, 'Shifts', '1');
  });

  test('a day with two shifts asks which one to edit', async ({ page }) => {
    await submitShift(page, { date: PAST_MONDAY, start: '15:00', end: '17:00' });
    await pressButton(page, `${formatDate(PAST_MONDAY)}: 6 h`);
    await pressButton(page, '15:00–17:00');

    await expect(page.getByRole('button', { name: 'Start: 15:00' })).toBeVisible();
  });

  test('a swipe deletes it, and Undo restores it', async ({ page }) => {
    await swipeLeft(getShiftRow(page, '09:00–13:00'));
    await pressButton(page, 'Delete');
    await expectMonthStat(page, 'Shifts', '0');

    await pressButton(page, 'Undo');
    await expect(getShiftRow(page, '09:00–13:00')).toBeVisible();
  });

  test('its form deletes it without a swipe', async ({ page }) => {
    await getShiftRow(page, '09:00–13:00').click();
    await pressButton(page, 'Delete shift');

    await expectMonthStat(page, 'Shifts', '0');
  });

  test('a failed storage write is reported, and the form stays open', async ({ page }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      };
    });
    await submitShift(page, { start: '16:00', end: '17:00', note: 'Closing' });

    await expect(getFieldError(page)).toContainText("This wasn't saved");
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Closing');
  });

  test('shifts gain and lose an hour when the clocks change', async ({ page }) => {
    await submitShift(page, { date: '2025-10-25', start: '22:00', end: '04:00' });
    await expectMonthStat(page, 'Hours', '7:00');

    await submitShift(page, { date: '2025-03-27', start: '22:00', end: '04:00' });
    await expectMonthStat(page, 'Hours', '5:00');
  });

  test('a month with no rate table shows its hours and no total', async ({ page }) => {
    await submitShift(page, { date: '2022-08-01', start: '09:00', end: '12:00' });

    await expectMonthStat(page, 'Hours', '3:00');
    await expect(page.getByText('Rates unavailable').filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Gross' })).toBeHidden();
  });
});

test.describe('in Hebrew', () => {
  test.use({ locale: 'he-IL' });

  test('a shift is added, deleted by a swipe and restored', async ({ page, backend, openApp }) => {
    const teen = await createTeen(backend, { language: 'he' });
    await addWorkplace(teen, { startDate: TODAY });
    await openApp(teen);
    await openHours(page);
    await pressButton(page, hebrewHours.shift.add);
    await pressButton(page, hebrewCommon.save);

    const row = getShiftRow(page, FORMATTERS.he.formatTimeRange('16:00', '20:00'));
    await swipeLeft(row);
    await pressButton(page, hebrewCommon.delete);
    await expect(row).toBeHidden();
    await pressButton(page, hebrewCommon.undo);
    await expect(row).toBeVisible();
  });
});
