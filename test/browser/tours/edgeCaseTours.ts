import { createStaff, createTeen } from '@/dev/samples/accounts';
import { addAd, addShifts, addWorkplace } from '@/dev/samples/records';
import { openDrawerEntry } from '../support/actions';
import { PAST_MONDAY } from '../support/hoursActions';

const LONG_NAME = 'The Extraordinarily Long Mediterranean Restaurant and Catering Company Limited';

export const EDGE_CASE_TOURS = {
  async 'long names and offline states'({ page, backend, t, openApp, visit, press, goBack }) {
    const teen = await createTeen(backend, { name: LONG_NAME });
    const job = await addWorkplace(teen, { employer: LONG_NAME, hourlyWage: 20 });
    await addShifts(teen, job, [
      { date: PAST_MONDAY, start: '12:00', end: '02:00', note: LONG_NAME.repeat(2) },
      { date: PAST_MONDAY, start: '13:00', end: '14:00', reconstructed: true },
    ]);
    await addAd(await createStaff(backend), {
      title: LONG_NAME,
      employer: LONG_NAME,
      hourlyWage: 20,
      tags: ['evenings', 'weekends', 'noExperience'],
    });
    await openApp(teen);
    await openDrawerEntry(page, 'JobBoard');
    await press(t('board.belowMinimum'));
    await visit('ad-long-name', t('board.rights.titles.wageBelow'));
    await goBack();

    await page.context().setOffline(true);
    await visit('board-offline', t('board.offlineAds'));
    await openDrawerEntry(page, 'Home');
    await visit('home-long-name', t('home.week.title'));
    await press(t('home.logging.usualShift', { times: '' }));
    await press(t('backup.statuses.offline'));
    await visit('backup-offline', t('backup.waiting'));
    await goBack();
    await press(LONG_NAME);
    await press(t('common.previousMonth'));
    await visit('hours-overlap', t('hours.badges.overlap'));
  },
};
