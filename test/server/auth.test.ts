import { createUniqueEmail } from '@/dev/samples/accounts';
import { authEndpoints } from '@/domain/api/auth';
import { meEndpoints } from '@/domain/api/me';
import { LANGUAGES } from '@/domain/records/fields';
import { setUserRole } from '@/server/staff/setUserRole';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();
const { start, verify, signOut } = authEndpoints;

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function getRemainingDays(userId: string) {
  const [{ days }] = await server.runQuery(
    'select round(extract(epoch from expires_at - now()) / 86400)::int as days from sessions where user_id = $1',
    [userId],
  );
  return days;
}

function setSessionExpiry(userId: string, interval: string) {
  return server.runQuery(
    'update sessions set expires_at = now() + $2::interval where user_id = $1',
    [userId, interval],
  );
}

describe('contacts', () => {
  test.each([
    [' Dana@Example.org ', 'dana@example.org', 'mail'],
    ['052-234 5678', '+972522345678', 'sms'],
    ['+972 052-234-5678', '+972522345678', 'sms'],
    ['\u202a052-2345678\u202c', '+972522345678', 'sms'],
  ])('%j reaches the account of %s', async (typedContact, contact, catcher) => {
    const { user } = await server.signIn(contact);
    const challenge = await server.anonymous.sendRequest(start, {
      body: { contact: typedContact },
    });
    const code = await server[catcher].waitForCode(contact);
    const session = await server.anonymous.sendRequest(verify, { body: { ...challenge, code } });
    expect(session.user).toEqual(user);
  });

  test.each([
    'dana@',
    '052-234',
    '03-6123456',
    '+1 202 555 0123',
    'a@example.org, b@example.org',
    'a@example.org\nBcc: b@example.org',
  ])('%j is refused', async (contact) => {
    expect(await server.anonymous.getFailure(start, { body: { contact } })).toBe(
      '400 invalid_contact',
    );
  });
});

describe('codes', () => {
  test.each(LANGUAGES)('the %s SMS fits one message', async (language) => {
    await server.anonymous.sendRequest(start, { body: { contact: '0542345678', language } });
    const { text } = await server.sms.waitForMessage('+972542345678');
    expect(text.length).toBeLessThanOrEqual(70);
    expect(text).toContain(language === 'he' ? 'הקוד שלך' : 'Your Shiftworth code');
  });

  test('a code works once, even in parallel', async () => {
    const body = await server.requestCode();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => server.anonymous.fetchResponse(verify, { body })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('a code expires after ten minutes', async () => {
    const body = await server.requestCode();
    await server.runQuery(`update challenges set expires_at = expires_at - interval '601 seconds'`);
    expect(await server.anonymous.getFailure(verify, { body })).toBe('400 code_expired');
  });

  test('the fifth attempt can succeed', async () => {
    const body = await server.requestCode();
    for (let attempt = 1; attempt <= 4; attempt++) {
      await server.anonymous.getFailure(verify, {
        body: { ...body, code: getWrongCode(body.code) },
      });
    }
    expect((await server.anonymous.sendRequest(verify, { body })).user.role).toBe('teen');
  });

  test('50 parallel wrong codes use only five attempts', async () => {
    const body = await server.requestCode();
    const guess = { ...body, code: getWrongCode(body.code) };
    const failures = await Promise.all(
      Array.from({ length: 50 }, () => server.anonymous.getFailure(verify, { body: guess })),
    );
    expect(failures.filter((failure) => failure === '400 wrong_code')).toHaveLength(5);
    expect(failures.filter((failure) => failure === '400 code_expired')).toHaveLength(45);
    expect(await server.anonymous.getFailure(verify, { body })).toBe('400 code_expired');
  });

  test('neither a code nor a token is stored in plain text', async () => {
    const { code } = await server.requestCode();
    const { token } = await server.signIn();
    const dump = await server.dumpRows();
    expect(dump).toContain('<code_hash>');
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(dump).not.toContain(token);
  });
});

describe('sessions', () => {
  test('sign-out revokes only its own token', async () => {
    const contact = createUniqueEmail();
    const firstPhone = await server.signIn(contact);
    const secondPhone = await server.signIn(contact);
    await firstPhone.sendRequest(signOut);
    expect(await firstPhone.getFailure(meEndpoints.get)).toBe('401 unauthorized');
    expect(await secondPhone.sendRequest(meEndpoints.get)).toMatchObject({ contact });
  });

  test('parallel requests each get their own account', async () => {
    const teens = await Promise.all(Array.from({ length: 20 }, () => server.signIn()));
    await teens[0].sendRequest(signOut);
    const bodies = await Promise.all(
      teens.map(async (teen) => (await teen.fetchResponse(meEndpoints.get)).json()),
    );
    expect(bodies).toMatchObject([
      { code: 'unauthorized' },
      ...teens.slice(1).map((teen) => teen.user),
    ]);
  });

  test('an expired token is refused', async () => {
    const teen = await server.signIn();
    await setSessionExpiry(teen.user.id, '-1 second');
    expect(await teen.getFailure(meEndpoints.get)).toBe('401 unauthorized');
  });

  test.each([
    ['signIn', 90],
    ['signInAsStaff', 7],
  ])('after %s, a request slides the expiry to %d days', async (signInMethod, expectedDays) => {
    const caller = await server[signInMethod]();
    await setSessionExpiry(caller.user.id, '1 day');
    await caller.sendRequest(meEndpoints.get);
    expect(await getRemainingDays(caller.user.id)).toBe(expectedDays);
  });

  test('granting the staff role shortens existing sessions', async () => {
    const { user } = await server.signIn();
    await setUserRole(server.environment.DATABASE_URL, user.contact, 'staff');
    expect(await getRemainingDays(user.id)).toBe(7);
  });
});

test('cleanup deletes expired codes, tokens and counters, and keeps the others', async () => {
  await server.signIn();
  await server.requestCode();
  await server.runQuery(`
    update sessions set expires_at = now() - interval '1 second';
    update challenges set expires_at = now() - interval '1 second';
    update rate_limits set expire = 1`);
  await server.signIn();
  await server.requestCode();

  await server.startInstance();

  expect(await server.runQuery('select from sessions')).toHaveLength(1);
  expect(await server.runQuery('select from challenges')).toHaveLength(1);
  // The IP address's counter, and the hourly and daily counters of the pending code's contact.
  expect(await server.runQuery('select from rate_limits')).toHaveLength(3);
});
