import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { inspect } from 'node:util';
import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from '@/dev/loopback';
import { adEndpoints } from '@/domain/api/ads';
import { staffArticleEndpoints } from '@/domain/api/library';
import { rateEndpoints } from '@/domain/api/rates';
import { createHttpApiClient } from '@/services/api/httpApiClient';

let baseUrl: string;
let lastRequest: IncomingMessage;
let respond: (response: ServerResponse) => void;

const server = createServer((request, response) => {
  lastRequest = request;
  respond(response);
});

beforeAll(async () => {
  baseUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;
});
afterAll(() => closeHttpServer(server));

function respondWith(status: number, body: string, headers = {}) {
  respond = (response) => response.writeHead(status, headers).end(body);
}

function listRates(client = createHttpApiClient(baseUrl)) {
  return client.sendRequest(rateEndpoints.list, {}, 'secret-token');
}

test('it sends the bearer token', async () => {
  respondWith(200, '[]');
  await listRates();
  expect(lastRequest.headers.authorization).toBe('Bearer secret-token');
});

test('it encodes path parameters', async () => {
  respondWith(200, '{}');
  await createHttpApiClient(baseUrl).sendRequest(staffArticleEndpoints.delete, {
    params: { id: 'a/b' },
  });
  expect(lastRequest.url).toBe('/staff/articles/a%2Fb');
});

test("it rejects with the server's error code", async () => {
  respondWith(401, '{"code":"account_deleted","message":""}');
  await expect(listRates()).rejects.toMatchObject({ name: 'AppError', code: 'account_deleted' });
});

test.each([200, 401, 502])(
  "a proxy's page with status %i is service_unavailable",
  async (status) => {
    respondWith(status, '<html>Sign in to the Wi-Fi</html>');
    await expect(listRates()).rejects.toMatchObject({ code: 'service_unavailable' });
  },
);

test('a timeout is a network error', async () => {
  respond = () => undefined;
  await expect(listRates(createHttpApiClient(baseUrl, 50))).rejects.toMatchObject({
    code: 'network',
  });
});

test('a network error does not contain the token', async () => {
  respond = (response) => response.destroy();
  const error = await listRates().catch((reason) => reason);
  expect(error.code).toBe('network');
  expect(inspect(error, { depth: null })).not.toContain('secret-token');
});

test('it revalidates with the ETag and reuses the body on a 304', async () => {
  const client = createHttpApiClient(baseUrl);
  respondWith(200, '[]', { ETag: '"first"' });
  const firstBody = await listRates(client);

  respondWith(304, '');
  expect(await listRates(client)).toBe(firstBody);
  expect(lastRequest.headers['if-none-match']).toBe('"first"');
});

test("it does not send one query's ETag with another query", async () => {
  const client = createHttpApiClient(baseUrl);
  respondWith(200, '[]', { ETag: '"first"' });
  await client.sendRequest(adEndpoints.list, { query: { radiusKm: 5 } });
  await client.sendRequest(adEndpoints.list, { query: { radiusKm: 10 } });
  expect(lastRequest.headers['if-none-match']).toBeUndefined();
});
