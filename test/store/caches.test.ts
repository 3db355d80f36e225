import { randomUUID } from 'node:crypto';
import { staffRateEndpoints } from '@/domain/api/rates';
import { jobAdSchema } from '@/domain/records/jobAd';
import { sendAuthorizedRequest } from '@/store/api/sendAuthorizedRequest';
import {
  selectAds,
  selectArticles,
  selectCacheStatus,
  selectQuestions,
  selectRateTables,
} from '@/store/caches/cachesSlice';
import { refreshAds } from '@/store/caches/cacheThunks';
import { signOut } from '@/store/session/endSession';
import { createDeferred } from './support/deferred';
import { setUpPhones } from './support/setUpPhones';
import type { TestPhone } from './support/testPhone';

const { createSignedInPhone, queryDatabase } = setUpPhones();

const POSITION = { lat: 32.08531, lng: 34.74177 };

function buildAd(overrides = {}) {
  return jobAdSchema.parse({
    id: randomUUID(),
    title: 'Waiter',
    employer: 'Cafe Tamar',
    type: 'food',
    description: 'א'.repeat(500),
    hourlyWage: 35,
    ...POSITION,
    city: 'Tel Aviv',
    contactPhone: '+972522345678',
    status: 'published',
    publishedAt: '2025-05-01T00:00:00.000Z',
    version: 1,
    ...overrides,
  });
}

async function refreshWithAds(phone: TestPhone, ads: unknown[] | Promise<unknown[]>) {
  phone.interceptRequest = async () => ads;
  const refresh = phone.dispatch(refreshAds(POSITION, 10));
  phone.clearInterceptor();
  await refresh;
}

async function restartOffline(phone: TestPhone) {
  phone.setOnline(false);
  await phone.launch();
}

describe('shared content', () => {
  test.each([
    ['rate tables', selectRateTables],
    ['articles', selectArticles],
    ['questions', selectQuestions],
  ])('%s are fetched at sign-in and available offline', async (_name, selectItems) => {
    const { phone } = await createSignedInPhone();
    const items = phone.select<unknown[]>(selectItems);
    await restartOffline(phone);
    expect(items).not.toEqual([]);
    expect(phone.select<unknown[]>(selectItems)).toEqual(items);
  });

  test('unchanged rate tables keep their identity', async () => {
    const { phone } = await createSignedInPhone();
    await restartOffline(phone);
    const rateTables = phone.select(selectRateTables);
    phone.setOnline(true);
    await phone.sync();
    expect(phone.select(selectRateTables)).toBe(rateTables);
  });

  test('a new rate table arrives with the next sync', async () => {
    const { phone } = await createSignedInPhone();
    const staff = await createSignedInPhone();
    await queryDatabase("update users set role = 'staff' where id = $1", [staff.user.id]);
    const body = { ...phone.select(selectRateTables)[0], validFrom: '2099-04-01' };
    const newTable = await staff.phone.dispatch(
      sendAuthorizedRequest(staffRateEndpoints.create, { body }),
    );

    await phone.sync();

    expect(phone.select(selectRateTables)).toContainEqual(newTable);
  });

  test('a sync with no changes writes nothing to storage', async () => {
    const { phone } = await createSignedInPhone();
    phone.storage.beforeOperation = jest.fn();
    await phone.sync();
    expect(phone.storage.beforeOperation).not.toHaveBeenCalled();
  });
});

describe('ads', () => {
  test('the request has only the position rounded to 0.1°', async () => {
    const { phone } = await createSignedInPhone();
    await phone.dispatch(refreshAds(POSITION, 10));
    expect(phone.requests.at(-1)!.input).toEqual({ query: { lat: 32.1, lng: 34.7, radiusKm: 10 } });
  });

  test('a failed refresh keeps the cached ads and reports why', async () => {
    const { phone } = await createSignedInPhone();
    const ads = [buildAd()];
    await refreshWithAds(phone, ads);
    await restartOffline(phone);

    await phone.dispatch(refreshAds(POSITION, 10));

    expect(phone.select(selectAds)).toEqual(ads);
    expect(phone.select((state) => selectCacheStatus(state, 'ads'))).toMatchObject({
      isLoading: false,
      error: { code: 'network' },
    });
  });

  test('a stale response does not replace a newer one', async () => {
    const { phone } = await createSignedInPhone();
    const slowResponse = createDeferred();
    const newerAds = [buildAd()];
    const staleRefresh = refreshWithAds(
      phone,
      slowResponse.promise.then(() => [buildAd()]),
    );

    await refreshWithAds(phone, newerAds);
    slowResponse.resolve();
    await staleRefresh;

    expect(phone.select(selectAds)).toEqual(newerAds);
  });

  test('memory has all ads, and storage only the nearest', async () => {
    const { phone } = await createSignedInPhone();
    const nearestFirst = Array.from({ length: 1000 }, (_, index) =>
      buildAd({ lat: POSITION.lat + index / 1000 }),
    );
    await refreshWithAds(phone, nearestFirst.toReversed());
    expect(phone.select(selectAds)).toHaveLength(1000);

    await restartOffline(phone);

    const storedAds = phone.select(selectAds);
    expect(storedAds.length).toBeGreaterThan(100);
    expect(storedAds).toEqual(nearestFirst.slice(0, storedAds.length));
    expect(Buffer.byteLength(JSON.stringify(storedAds))).toBeLessThanOrEqual(300_000);
  });

  test('sign-out removes them, since they reveal where the user is', async () => {
    const { phone } = await createSignedInPhone();
    const ad = buildAd();
    await refreshWithAds(phone, [ad]);
    await phone.dispatch(signOut());
    expect(phone.select(selectAds)).toEqual([]);
    expect(phone.storage.dump()).not.toContain(ad.id);
  });
});
