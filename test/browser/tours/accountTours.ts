import { createUniqueEmail } from '@/dev/samples/accounts';
import { openDrawerEntry } from '../support/actions';

export const ACCOUNT_TOURS = {
  async 'sign-in'({ backend, t, openApp, visit, press, choose, fill, goBack }) {
    const contact = createUniqueEmail();
    await openApp();
    await visit('welcome', t('auth.explanation'));
    await press(t('privacy.title'));
    await visit('privacy', t('privacy.stored.title'));
    await goBack();
    await choose(t('auth.channels.email'));
    await fill(t('auth.contactLabels.email'), contact);
    await press(t('auth.sendCode'));
    await visit('code', t('auth.resendCode'));
    await fill(t('auth.codeLabel'), await backend.mail.waitForCode(contact));
    await press(t('auth.signIn'));
    await press(t('common.continue'));
    await visit('profile-setup-errors', t('common.fixFields'));
    await press(`${t('profile.fields.city')}:`);
    await visit('towns', t('board.towns.credit'));
  },

  async 'empty states'({ page, t, openAsNewTeen, visit, press }) {
    await openAsNewTeen();
    await visit('home-empty', t('home.firstRun.subtitle'));
    await openDrawerEntry(page, 'JobBoard');
    await visit('board-empty', t('board.empty'));
    await openDrawerEntry(page, 'Help');
    await visit('help-empty', t('help.empty.title'));
    await openDrawerEntry(page, 'MyJobs');
    await visit('jobs-empty', t('jobs.empty.title'));
    await press(t('jobs.add'));
    await visit('job-form', t('jobs.fields.startDateHint'));
  },

  async profile({ page, t, openAsSample, visit, press, goBack, closeDialog }) {
    await openAsSample('teen');
    await openDrawerEntry(page, 'Profile');
    await visit('profile', t('profile.accent'));
    await press(t('profile.edit'));
    await visit('edit-profile', t('profile.setupIntro'));
    await goBack();
    await press(t('profile.contact.title'));
    await visit('change-contact', t('profile.contact.explanation'));
    await goBack();
    await press(t('backup.title'));
    await visit('backup', t('backup.explanation'));
    await goBack();
    await press(t('profile.deletion.title'));
    await visit('delete-data', t('profile.deletion.question'));
    await closeDialog();
    await press(t('common.openMenu'));
    await visit('drawer', t('common.destinations.MyJobs'));
  },
};
