import { randomUUID } from 'node:crypto';
import { computeDestinationPoint } from 'geolib';
import { adEndpoints, staffAdEndpoints } from '@/domain/api/ads';
import { PAGE_SIZE } from '@/domain/api/pagination';
import { createApiCaller } from './support/apiCaller';
import { buildAd } from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let staff: TestUser;
let teen: TestUser;

beforeAll(async () => {
  staff = await server.signInAsStaff();
  teen = await server.signIn();
});
beforeEach(() => server.runQuery('delete from job_ads'));
afterEach(() => jest.restoreAllMocks());

const createAd = (overrides = {}) =>
  staff.sendRequest(staffAdEndpoints.create, { body: buildAd(overrides) });
const updateAd = (ad, changes) =>
  staff.sendRequest(staffAdEndpoints.update, {
    params: { id: ad.id },
    body: { ...ad, ...changes },
  });
const listBoard = (query = {}) => teen.sendRequest(adEndpoints.list, { query });
const searchAds = (query = {}) => staff.sendRequest(staffAdEndpoints.search, { query });

describe('the board', () => {
  test('drafts, closed and expired ads never reach a teen', async () => {
    const liveAd = await createAd();
    await createAd({ status: 'draft' });
    await updateAd(await createAd(), { status: 'closed' });
    await createAd({ expiresOn: '2020-01-01' });
    expect(await listBoard()).toEqual([liveAd]);
  });

  test.each([
    ['2026-07-01T20:59:00Z', 1],
    ['2026-07-01T21:00:00Z', 0],
  ])('an ad expires at midnight in Israel: at %s the board has %d', async (now, expectedCount) => {
    await createAd({ expiresOn: '2026-07-01' });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    expect(await listBoard()).toHaveLength(expectedCount);
  });

  test('rounding the position drops no ad that is in range of the exact position', async () => {
    const exactPosition = { lat: 29.5499, lng: 34.9499 };
    for (let bearing = 0; bearing < 360; bearing += 45) {
      const { latitude, longitude } = computeDestinationPoint(exactPosition, 10_000, bearing);
      await createAd({ lat: latitude, lng: longitude });
    }
    expect(await listBoard({ lat: 29.5, lng: 34.9, radiusKm: 10 })).toHaveLength(8);
  });

  test("an edit or closure on one instance shows at once on another's board", async () => {
    const otherInstance = createApiCaller(await server.startInstance(), teen.token);
    const ad = await createAd();
    expect(await otherInstance.sendRequest(adEndpoints.list)).toEqual([ad]);
    const edited = await updateAd(ad, { hourlyWage: 40 });
    expect(await otherInstance.sendRequest(adEndpoints.list)).toEqual([edited]);
    await updateAd(edited, { status: 'closed' });
    expect(await otherInstance.sendRequest(adEndpoints.list)).toEqual([]);
  });

  test('ads beyond the widened radius are left out', async () => {
    await createAd({ lat: 32.3, lng: 34.8 });
    await createAd({ lat: 32.1, lng: 35.1 });
    expect(await listBoard({ lat: 32.1, lng: 34.8, radiusKm: 10 })).toEqual([]);
  });

  test('type and wage filters combine', async () => {
    const match = await createAd({ type: 'camp', hourlyWage: 40 });
    await createAd({ type: 'camp', hourlyWage: 39.99 });
    await createAd({ type: 'food', hourlyWage: 50 });
    expect(await listBoard({ type: 'camp', minWage: 40 })).toEqual([match]);
  });
});

describe('editing', () => {
  test('publishing sets publishedAt, and an edit keeps it', async () => {
    const draft = await createAd({ status: 'draft' });
    const published = await updateAd(draft, { status: 'published' });
    const edited = await updateAd(published, { hours: { start: '16:00', end: '20:00' } });
    expect([draft.publishedAt, published.publishedAt]).toEqual([null, expect.any(String)]);
    expect(edited.publishedAt).toBe(published.publishedAt);
  });

  test('a stale version is refused and changes nothing', async () => {
    const ad = await createAd();
    const params = { id: ad.id };
    const firstEdit = await updateAd(ad, { title: 'First' });
    expect(await staff.getFailure(staffAdEndpoints.update, { params, body: ad })).toBe(
      '409 version_conflict',
    );
    expect(await staff.sendRequest(staffAdEndpoints.get, { params })).toEqual(firstEdit);
  });

  test('an unknown id is not a conflict', async () => {
    const input = { params: { id: randomUUID() }, body: buildAd({ version: 1 }) };
    expect(await staff.getFailure(staffAdEndpoints.update, input)).toBe('404 not_found');
  });

  test('a landline is stored in E.164 format', async () => {
    expect((await createAd({ contactPhone: '03-612 3456' })).contactPhone).toBe('+97236123456');
  });

  test('an invalid phone number is refused', async () => {
    const body = buildAd({ contactPhone: '052-23' });
    expect(await staff.getFailure(staffAdEndpoints.create, { body })).toBe('400 invalid_phone');
  });
});

describe('staff search', () => {
  test.each(['title', 'employer', 'city'])('matches the %s in any letter case', async (field) => {
    const match = await createAd({ [field]: 'Old Acre' });
    await createAd();
    expect((await searchAds({ search: ' aCRE ' })).items).toEqual([match]);
  });

  test.each(['%', '_', '\\', "'"])('%s matches only itself', async (search) => {
    const match = await createAd({ title: `a${search}b` });
    await createAd();
    expect((await searchAds({ search })).items).toEqual([match]);
  });

  test('a Hebrew town name matches through searchCity', async () => {
    const match = await createAd({ city: 'Haifa' });
    await createAd();
    expect((await searchAds({ search: 'חיפה', searchCity: 'Haifa' })).items).toEqual([match]);
  });

  test('filters by status', async () => {
    const draft = await createAd({ status: 'draft' });
    await createAd();
    expect((await searchAds({ status: 'draft' })).items).toEqual([draft]);
  });

  test('pages hold each ad once, even when timestamps tie', async () => {
    const ads = await Promise.all(Array.from({ length: PAGE_SIZE + 3 }, () => createAd()));
    await server.runQuery('update job_ads set created_at = now()');
    const firstPage = await searchAds();
    const secondPage = await searchAds({ cursor: firstPage.nextCursor });
    const pagedIds = [...firstPage.items, ...secondPage.items].map((ad) => ad.id);
    expect(pagedIds.sort()).toEqual(ads.map((ad) => ad.id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('a malformed cursor is refused', async () => {
    expect(await staff.getFailure(staffAdEndpoints.search, { query: { cursor: 'a_b' } })).toBe(
      '400 invalid_request',
    );
  });
});

test('repeating a create call with the same id makes one ad', async () => {
  const id = randomUUID();
  await createAd({ id });
  await createAd({ id, title: 'Edited' });
  expect(await listBoard()).toMatchObject([{ id, title: 'Edited' }]);
});
