import { openDrawerEntry } from '../support/actions';

async function openJobMenuItem({ t, press }, titleKey) {
  await press(t('hours.menu.label'));
  await press(t(titleKey));
}

export const TEEN_TOURS = {
  async home({ t, openAsSample, visit, press, goBack }) {
    await openAsSample('teen');
    await visit('home', t('alerts.kinds.restDay.title'));
    await press(t('alerts.kinds.restDay.title'));
    await visit('rights-alert', t('alerts.reassurance'));
    await goBack();
    await press(t('home.clock.clockIn'));
    await visit('home-clocked-in', t('home.clock.noBreak'));
  },

  async hours(context) {
    const { page, t, openAsSample, visit, press, goBack, closeDialog } = context;
    await openAsSample('teen');
    await openDrawerEntry(page, 'MyJobs');
    await visit('jobs', 'Corner Café');
    await press('Corner Café');
    await press(t('common.previousMonth'));
    await visit('hours', t('hours.badges.overtime'));
    await press(t('hours.badges.overtime'));
    await visit('shift-form', t('hours.shift.breakMin'));
    await goBack();
    await press(t('hours.menu.label'));
    await visit('job-menu', t('hours.menu.payslip'));
    await closeDialog();
    await openJobMenuItem(context, 'hours.leave.add');
    await visit('leave-form', t('hours.leave.explanation'));
    await goBack();
    await openJobMenuItem(context, 'hours.catchUp.title');
    await visit('catch-up', t('hours.catchUp.intro'));
    await goBack();
    await openJobMenuItem(context, 'jobs.edit');
    await visit('edit-job', t('jobs.remove.action'));
  },

  async pay(context) {
    const { t, openAsSample, visit, press, fill, goBack } = context;
    await openAsSample('teen');
    await press('Corner Café');
    await press(t('common.previousMonth'));
    await openJobMenuItem(context, 'hours.menu.payslip');
    await fill(t('payslip.paid.label'), '1,500');
    await context.page.keyboard.press('Enter');
    await visit('payslip', t('payslip.paid.messageEmployerHint'));
    await press(t('payslip.paid.messageEmployerHint'));
    await visit('employer-message', t('evidence.message.explanation'));
    await goBack();
    await goBack();
    await openJobMenuItem(context, 'hours.menu.payHistory');
    await visit('pay-history', t('payslip.history.totalShort'));
  },

  async 'end of work'(context) {
    const { page, t, openAsSample, visit, press, choose } = context;
    await openAsSample('teen');
    await press('Corner Café');
    await openJobMenuItem(context, 'hours.menu.endOfWork');
    await visit('end-of-work', t('settlement.wizard.intro'));
    await page.getByRole('combobox').selectOption('fired');
    await press(t('common.continue'));
    await visit('end-of-work-notice', t('settlement.wizard.notice.fired.hint'));
    await choose(t('settlement.wizard.notice.fired.no'));
    await press(t('common.continue'));
    await visit('end-of-work-review', t('settlement.assumedUnpaid.hint'));
    await press(t('common.continue'));
    await visit('end-of-work-confirm', t('settlement.wizard.reopenHint'));
    await press(t('settlement.wizard.confirm'));
    await visit('settlement', t('settlement.saved.payHistoryHint'));
  },

  async 'job board and library'({ page, t, openAsSample, visit, press, goBack, closeDialog }) {
    await openAsSample('teen');
    await openDrawerEntry(page, 'JobBoard');
    await visit('board', 'Gelato Bar');
    await press('Gelato Bar');
    await visit('ad', t('board.rights.titles.paidTraining'));
    await press(t('board.ad.contact'));
    await visit('questions', t('board.questions.intro'));
    await closeDialog();
    await press(t('board.rights.titles.wageAbove'));
    await visit('article', t('library.disclaimer'));
    await goBack();
    await goBack();
    await openDrawerEntry(page, 'Library');
    await visit('library', t('library.categories.starting'));
  },

  async help({ page, t, openAsSample, visit, press, goBack }) {
    await openAsSample('teen');
    await openDrawerEntry(page, 'Help');
    await visit('help', 'no line for travel');
    await press('no line for travel');
    await visit('help-thread', t('help.consentGiven'));
    await goBack();
    await press(t('help.newRequest'));
    await page.getByRole('combobox', { name: t('help.form.job') }).selectOption('Corner Café');
    await visit('help-form', t('help.form.consentHint'));
  },
};
