import { adEndpoints, staffAdEndpoints } from '@/domain/api/ads';
import { meEndpoints } from '@/domain/api/me';
import { rateEndpoints } from '@/domain/api/rates';
import { buildAd } from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let staff: TestUser;

beforeAll(async () => {
  staff = await server.signInAsStaff();
});

const fetchUrl = (url: string, headers = {}) =>
  staff.fetchResponse({ method: 'GET', url }, { headers });

async function getEtag(url: string) {
  const response = await fetchUrl(url);
  await response.arrayBuffer();
  return response.headers.get('etag');
}

test.each(['/ads', '/questions', '/library', '/rates'])(
  '%s is 304 when nothing changed',
  async (url) => {
    expect((await fetchUrl(url, { 'if-none-match': await getEtag(url) })).status).toBe(304);
  },
);

test('a change invalidates the ETag', async () => {
  const etag = await getEtag(adEndpoints.list.url);
  await staff.sendRequest(staffAdEndpoints.create, { body: buildAd() });
  expect((await fetchUrl(adEndpoints.list.url, { 'if-none-match': etag })).status).toBe(200);
});

test('a large response is compressed', async () => {
  expect((await staff.fetchResponse(rateEndpoints.list)).headers.get('content-encoding')).toBe(
    'gzip',
  );
});

test.each(['/me', '/sync', '/help', '/staff/help'])('%s must not be cached', async (url) => {
  expect((await fetchUrl(url)).headers.get('cache-control')).toBe('no-store');
});

test('a CORS preflight needs no token and allows PUT and DELETE', async () => {
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' };
  const response = await server.anonymous.fetchResponse(
    { method: 'OPTIONS', url: '/me' },
    { headers },
  );
  expect(response.status).toBe(204);
  expect(response.headers.get('access-control-allow-methods')).toContain('PUT, DELETE');
});

test('a validation error names the field', async () => {
  const response = await staff.fetchResponse(meEndpoints.update, {
    body: { maxDistanceKm: 'far' },
  });
  expect(await response.json()).toEqual({
    code: 'invalid_request',
    message: 'body/maxDistanceKm: invalid_type',
  });
});

test.each([
  ['malformed JSON', meEndpoints.update, '{"name":', '400 invalid_request'],
  ['a malformed URL', { method: 'GET', url: '/staff/ads/%E0' }, undefined, '400 invalid_request'],
  ['an unknown route', { method: 'GET', url: '/unknown' }, undefined, '404 not_found'],
])('%s gets a stable error code', async (_title, endpoint, body, expected) => {
  expect(await staff.getFailure(endpoint, { body })).toBe(expected);
});
