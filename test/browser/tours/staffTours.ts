export const STAFF_TOURS = {
  async 'staff inbox'({ t, openAsSample, visit, press, choose }) {
    await openAsSample('staff');
    await visit('staff', t('staff.nameIsPublic'));
    await press(t('staff.tools.StaffInbox'));
    await visit('staff-inbox', 'no line for travel');
    await press('no line for travel');
    await visit('staff-thread', t('help.inbox.contact'));
    await press(t('help.sharedJob.summary'));
    await press(t('common.previousMonth'));
    await visit('staff-shared-shifts', t('evidence.columns.enteredAt'));
    await choose(t('help.sharedJob.tabs.payslip'));
    await visit('staff-shared-payslip', t('payslip.labels.base'));
  },

  async 'staff ads'({ t, openAsSample, visit, press, goBack }) {
    await openAsSample('staff');
    await press(t('staff.tools.StaffQuestions'));
    await visit('staff-questions', t('staffAds.questions.intro'));
    await goBack();
    await press(t('staff.tools.StaffAds'));
    await visit('staff-ads', 'Harbour Accounts');
    await press('Harbour Accounts');
    await visit('staff-ad-form', t('staffAds.visibility.draft'));
  },

  async 'staff articles and rates'({ t, openAsSample, visit, press, fill, goBack }) {
    await openAsSample('staff');
    await press(t('staff.tools.StaffArticles'));
    await visit('staff-articles', t('library.editor.unchecked'));
    await press(t('library.editor.add'));
    await visit('staff-article-form', t('library.editor.titleHint'));
    await goBack();
    await goBack();
    await press(t('staff.tools.StaffRateTables'));
    await visit('staff-rates', t('rates.unchecked'));
    await press(t('rates.add'));
    await visit('staff-rate-form', t('rates.hints.validFrom'));
    await fill(t('rates.fields.hourly'), '40');
    await press(t('rates.review.title'));
    await visit('staff-rate-review', t('rates.largeChange.confirm'));
  },
};
