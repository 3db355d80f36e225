import { createUniqueEmail } from '@/dev/samples/accounts';
import { authEndpoints } from '@/domain/api/auth';
import { type ApiCaller, createApiCaller } from './support/apiCaller';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

beforeEach(() => server.runQuery('delete from rate_limits'));

/** Returns "sent" or the error code. */
async function requestCode(caller: ApiCaller, contact = createUniqueEmail(), headers = {}) {
  const response = await caller.fetchResponse(authEndpoints.start, { body: { contact }, headers });
  return (await response.json()).code ?? 'sent';
}

function requestCodes(contact: string, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.requestCode(contact)));
}

function expireHourlyCounters() {
  return server.runQuery(`update rate_limits set expire = 1 where key like '%hourly%'`);
}

test('the sixth code in an hour is refused, also by another instance', async () => {
  const contact = createUniqueEmail();
  const otherInstance = createApiCaller(await server.startInstance());
  await requestCodes(contact, 5);
  expect(await requestCode(otherInstance, contact.toUpperCase())).toBe('rate_limited');
});

test('the eleventh code in a day is refused', async () => {
  const contact = createUniqueEmail();
  for (let hour = 0; hour < 2; hour++) {
    await requestCodes(contact, 5);
    await expireHourlyCounters();
  }
  expect(await requestCode(server.anonymous, contact)).toBe('rate_limited');
});

test("a sign-in clears its contact's count", async () => {
  const contact = createUniqueEmail();
  await requestCodes(contact, 4);
  await server.signIn(contact);
  expect(await requestCode(server.anonymous, contact)).toBe('sent');
});

test('counter keys contain no contact or IP address', async () => {
  await server.requestCode('dana@example.org');
  const keys = await server.runQuery('select key from rate_limits');
  expect(keys).toHaveLength(3);
  expect(JSON.stringify(keys)).not.toMatch(/dana@|127\.0\.0\.1/);
});

test('a spent SMS budget stops SMS but not e-mail', async () => {
  const caller = createApiCaller(await server.startInstance({ SMS_DAILY_BUDGET: '1' }));
  expect(await requestCode(caller, '0522345671')).toBe('sent');
  expect(await requestCode(caller, '0522345672')).toBe('sms_unavailable');
  expect(await requestCode(caller)).toBe('sent');
});

test.each([
  ['is ignored by default', '', 'rate_limited'],
  ['identifies the client behind a trusted proxy', '127.0.0.1', 'sent'],
])('X-Forwarded-For %s', async (_title, TRUSTED_PROXIES, expected) => {
  const caller = createApiCaller(
    await server.startInstance({ CODES_PER_IP_PER_HOUR: '1', TRUSTED_PROXIES }),
  );
  expect(await requestCode(caller, createUniqueEmail(), { 'x-forwarded-for': '192.0.2.1' })).toBe(
    'sent',
  );
  expect(await requestCode(caller, createUniqueEmail(), { 'x-forwarded-for': '192.0.2.2' })).toBe(
    expected,
  );
});
