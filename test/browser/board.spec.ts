import type { Page } from '@playwright/test';
import { computeDestinationPoint } from 'geolib';
import {
  createStaff,
  createTeen,
  createUniqueEmail,
  getBirthDateForAge,
} from '@/dev/samples/accounts';
import { addAd, HAIFA } from '@/dev/samples/records';
import { addDays } from '@/domain/calendar';
import type { Coordinates } from '@/domain/records/fields';
import { STARTER_QUESTIONS } from '@/server/starter/questions';
import { getTodayInIsrael } from '@/server/time';
import { openDrawerEntry, pickDateTime, pressButton, signInThroughUi } from './support/actions';
import { continueToContact, getAdCards, openMyJobsFromSheet } from './support/boardActions';
import { expect, test } from './support/fixtures';
import { readOpenedLink } from './support/standIns';

test.use({ hasOwnBackend: true });

/** About 20 km from Haifa's centroid, so that the two origins give different boards. */
const PHONE_POSITION = { lat: 32.713579, lng: 35.162468 };
/** `PHONE_POSITION` to two or more decimals, other than as the seconds of a timestamp. */
const EXACT_POSITION_PATTERN = /(?<!\d:)(32\.71|35\.16)/;
const LOCATION_GRANTED = {
  geolocation: { latitude: PHONE_POSITION.lat, longitude: PHONE_POSITION.lng },
  permissions: ['geolocation'],
};

function offsetSouth(origin: Coordinates, distanceKm: number) {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceKm * 1000, 180);
  return { lat: latitude, lng: longitude };
}

async function chooseFilter(page: Page, chipLabel: string, optionLabel: string) {
  await pressButton(page, chipLabel);
  await page.getByRole('radio', { name: optionLabel }).click();
}

for (const { permission, origin, options } of [
  { permission: 'granted', origin: PHONE_POSITION, options: LOCATION_GRANTED },
  { permission: 'refused', origin: HAIFA, options: {} },
]) {
  test.describe(`location ${permission}`, () => {
    test.use(options);

    test('check 1: a new user sees the ad at 3 km and not the ad at 15 km', async ({
      page,
      backend,
      openApp,
    }) => {
      const staff = await createStaff(backend);
      await addAd(staff, { title: 'Near job', ...offsetSouth(origin, 3) });
      await addAd(staff, { title: 'Far job', ...offsetSouth(origin, 15) });
      await openApp();
      await signInThroughUi(page, backend, createUniqueEmail());
      await pickDateTime(page, 'Birth date', getBirthDateForAge(16));
      await pressButton(page, /^Town: /);
      await page.getByRole('textbox', { name: 'Search towns' }).fill('haif');
      await page.getByRole('radio', { name: 'Haifa', exact: true }).click();
      await page.getByRole('textbox', { name: 'How far you can travel' }).fill('10');
      await pressButton(page, 'Continue');

      await openDrawerEntry(page, 'JobBoard');

      await expect(getAdCards(page)).toHaveText([/Near job.*3\.0 km/]);
    });

    test('check 2: Contact shows the questions first, then saves the ad as applied', async ({
      page,
      backend,
      openApp,
    }) => {
      await addAd(await createStaff(backend), origin);
      await openApp(await createTeen(backend));
      await openDrawerEntry(page, 'JobBoard');
      await pressButton(page, 'Use my location');
      await pressButton(page, /Counter staff/);

      await pressButton(page, 'Contact');
      await expect(page.getByRole('checkbox')).toContainText(STARTER_QUESTIONS.en);
      await page.getByRole('checkbox').first().check();
      expect(await continueToContact(page)).toBe('tel:+972522345678');

      await openMyJobsFromSheet(page);
      await expect(page.getByText('Gelato Bar').filter({ visible: true })).toHaveCount(1);
      await expect(page.getByText('Applied').filter({ visible: true })).toHaveCount(1);
    });
  });
}

test.describe('privacy', () => {
  test.use(LOCATION_GRANTED);

  test('no request carries the exact position', async ({ page, backend, openApp }) => {
    await addAd(await createStaff(backend), offsetSouth(PHONE_POSITION, 1));
    const requestTexts: string[] = [];
    page.on('request', (request) =>
      requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
    );
    await openApp(await createTeen(backend));
    await openDrawerEntry(page, 'JobBoard');
    await pressButton(page, 'Use my location');
    await pressButton(page, /Counter staff/);
    await pressButton(page, 'Contact');
    await Promise.all([page.waitForResponse(/\/workplaces$/), continueToContact(page)]);

    expect(requestTexts.join()).toContain('/ads?lat=32.7&lng=35.2&');
    expect(requestTexts.join()).not.toMatch(EXACT_POSITION_PATTERN);
  });
});

test('the board ranks ads by score and badges a wage below the minimum', async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff, {
    title: 'Dog walker',
    type: 'animals',
    hourlyWage: 60,
    ...offsetSouth(HAIFA, 5),
  });
  await addAd(staff, { title: 'Flyer delivery', hourlyWage: 15 });
  await addAd(staff, { title: 'Counter staff', hourlyWage: 60 });
  await openApp(await createTeen(backend, { prefTypes: ['animals'] }));

  await openDrawerEntry(page, 'JobBoard');

  await expect(getAdCards(page)).toHaveText([
    /Dog walker.*km$/,
    /Counter staff.*km$/,
    /Flyer delivery.*Below your minimum/,
  ]);
});

test('drafts, closed and expired ads are not on the board', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff, { title: 'Draft job', status: 'draft' });
  await addAd(staff, { title: 'Closed job', status: 'closed' });
  await addAd(staff, { title: 'Expired job', expiresOn: addDays(getTodayInIsrael(), -1) });
  await addAd(staff, { title: 'Live job' });
  await openApp(await createTeen(backend));

  await openDrawerEntry(page, 'JobBoard');

  await expect(getAdCards(page)).toHaveText([/Live job/]);
});

test('widening the distance fetches ads beyond the profile distance', async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff, { title: 'Next town', ...offsetSouth(HAIFA, 15) });
  await addAd(staff, { title: 'Next district', ...offsetSouth(HAIFA, 45) });
  await openApp(await createTeen(backend));
  await openDrawerEntry(page, 'JobBoard');
  await expect(page.getByText('No ads match; widen distance or filters')).toBeVisible();

  await pressButton(page, 'Search within 20 km');
  await expect(getAdCards(page)).toHaveText([/Next town/]);

  await chooseFilter(page, 'Within 20 km', 'Within 50 km');
  await expect(getAdCards(page)).toHaveText([/Next town/, /Next district/]);
});

test('the type and wage filters combine', async ({ page, backend, openApp }) => {
  const staff = await createStaff(backend);
  await addAd(staff, { title: 'Barista', type: 'food', hourlyWage: 45 });
  await addAd(staff, { title: 'Cashier', type: 'retail', hourlyWage: 45 });
  await addAd(staff, { title: 'Shelf stocker', type: 'retail', hourlyWage: 33 });
  await openApp(await createTeen(backend));
  await openDrawerEntry(page, 'JobBoard');

  await chooseFilter(page, 'Any type', 'Shops');
  await chooseFilter(page, 'Any wage', 'From ₪40');

  await expect(getAdCards(page)).toHaveText([/Cashier/]);
});

test('after a restart with no server the board shows its cache until a retry', async ({
  page,
  backend,
  openApp,
}) => {
  const staff = await createStaff(backend);
  await addAd(staff, { title: 'Cached job' });
  await openApp(await createTeen(backend));
  await openDrawerEntry(page, 'JobBoard');
  await expect(getAdCards(page)).toHaveCount(1);

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await addAd(staff, { title: 'Newer job' });
  await page.reload();
  await openDrawerEntry(page, 'JobBoard');
  const banner = page.getByText('these are the last ads we saved');
  await expect(banner).toBeVisible();
  await expect(getAdCards(page)).toHaveText([/Cached job/]);

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(getAdCards(page)).toHaveText([/Newer job/, /Cached job/]);
  await expect(banner).toBeHidden();
});

test('the rights panel warns about late hours and links to the article', async ({
  page,
  backend,
  openApp,
}) => {
  await addAd(await createStaff(backend), { hours: { start: '17:00', end: '21:00' } });
  await openApp(await createTeen(backend, { birthDate: getBirthDateForAge(15) }));
  await openDrawerEntry(page, 'JobBoard');
  await pressButton(page, /Counter staff/);
  await expect(page.getByRole('heading', { name: 'Your rights here, at 15' })).toBeVisible();

  await pressButton(page, /These hours end late You may not work between 20:00 and 08:00/);

  await expect(page.getByRole('heading', { name: /late|night/i }).first()).toBeVisible();
});

test.describe('in Hebrew', () => {
  test.use({ locale: 'he-IL' });

  test('hebrew: an ad shows the Hebrew town and questions, and opens a message', async ({
    page,
    backend,
    openApp,
  }) => {
    await addAd(await createStaff(backend), { title: 'מכירה בדלפק', address: 'הרצל 12' });
    await openApp(await createTeen(backend, { language: 'he' }));
    await openDrawerEntry(page, 'JobBoard');
    await pressButton(page, /מכירה בדלפק/);
    await expect(page.getByText('הרצל 12, חיפה')).toBeVisible();

    await pressButton(page, 'יצירת קשר');
    await expect(page.getByRole('checkbox')).toContainText(STARTER_QUESTIONS.he);
    await page.getByRole('radio', { name: 'הודעה' }).click();
    await pressButton(page, 'המשך ליצירת קשר');

    expect(await readOpenedLink(page)).toBe('sms:+972522345678');
  });
});
