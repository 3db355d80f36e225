import { createUniqueEmail, getBirthDateForAge } from '@/dev/samples/accounts';
import { createI18n } from '@/locales/createI18n';
import { openDrawerEntry, pickDateTime, pressButton, signInThroughUi } from './support/actions';
import { expect, test } from './support/fixtures';
import { PAST_MONDAY } from './support/hoursActions';

test.use({ locale: 'he-IL' });

const { t } = createI18n('he');

/** The x coordinate at which `text` is drawn inside the first text node of `locator`. */
function getTextPosition(locator, text) {
  return locator.evaluate(({ firstChild: node }, searchText) => {
    const range = node.ownerDocument.createRange();
    const index = node.data.indexOf(searchText);
    range.setStart(node, index);
    range.setEnd(node, index + searchText.length);
    return range.getBoundingClientRect().x;
  }, text);
}

test('hebrew: from sign-in through a shift and a payslip to a settlement', async ({
  page,
  backend,
  openApp,
}) => {
  await test.step('sign in and set up the profile', async () => {
    await openApp();
    await signInThroughUi(page, backend, createUniqueEmail());
    await pickDateTime(page, t('profile.fields.birthDate'), getBirthDateForAge(17));
    await pressButton(page, /^יישוב:/);
    await page.getByRole('radio', { name: 'חיפה' }).click();
    await pressButton(page, t('common.continue'));

    const menuBox = await page.getByRole('button', { name: t('common.openMenu') }).boundingBox();
    expect(menuBox.x).toBeGreaterThan(page.viewportSize().width / 2);
  });

  await test.step('add a job', async () => {
    await openDrawerEntry(page, 'MyJobs');
    await pressButton(page, t('jobs.add'));
    await page.getByRole('textbox', { name: t('jobs.fields.employer') }).fill('קפה הפינה');
    await page.getByRole('combobox', { name: t('jobs.fields.type') }).selectOption('food');
    await pickDateTime(page, t('jobs.fields.startDate'), PAST_MONDAY);
    await page.getByRole('textbox', { name: t('jobs.fields.hourlyWage') }).fill('40 ש"ח');
    await pressButton(page, t('common.save'));
  });

  await test.step('log a shift, whose times read left to right', async () => {
    await pressButton(page, t('hours.shift.add'));
    await pickDateTime(page, t('hours.shift.date'), PAST_MONDAY);
    await pickDateTime(page, t('hours.shift.start'), '17:00');
    await pickDateTime(page, t('hours.shift.end'), '22:00');
    await pressButton(page, t('common.save'));

    const timeRange = page.getByRole('button', { name: /17:00/ }).first().getByText(/17:00/);
    expect(await getTextPosition(timeRange, '17:00')).toBeLessThan(
      await getTextPosition(timeRange, '22:00'),
    );
  });

  await test.step('read the payslip', async () => {
    await pressButton(page, t('hours.menu.label'));
    await pressButton(page, t('hours.menu.payslip'));
    await expect(page.getByRole('button', { name: t('payslip.labels.base') })).toContainText(
      '₪200.00',
    );
    await pressButton(page, t('common.back'));
  });

  await test.step('end the job', async () => {
    await pressButton(page, t('hours.menu.label'));
    await pressButton(page, t('hours.menu.endOfWork'));
    await page.getByRole('combobox').selectOption('resigned');
    await pressButton(page, t('common.continue'));
    await page.getByRole('radio', { name: t('settlement.wizard.notice.resigned.yes') }).click();
    await pressButton(page, t('common.continue'));
    await expect(page.getByText(t('settlement.assumedUnpaid.hint'))).toBeVisible();
    await pressButton(page, t('common.continue'));
    await pressButton(page, t('settlement.wizard.confirm'));

    await expect(page.getByRole('heading', { name: 'גמר חשבון' })).toBeVisible();
    await expect(
      page.getByRole('button', { name: t('settlement.labels.unpaidWages') }),
    ).toContainText('₪200.00');
  });
});
