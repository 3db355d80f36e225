import { startMailCatcher } from '@/dev/catchers/mailCatcher';
import { startSmsCatcher } from '@/dev/catchers/smsCatcher';
import { createUniqueEmail } from '@/dev/samples/accounts';
import { authEndpoints } from '@/domain/api/auth';
import { isEmailContact } from '@/domain/records/user';
import { parseSettings } from '@/server/settings';
import { setUserRole } from '@/server/staff/setUserRole';
import { type RunningServer, startServer } from '@/server/startServer';
import { createTestDatabase, runQuery } from '@/test/support/testDatabase';
import { createApiCaller } from './apiCaller';
import { BASE_ENVIRONMENT } from './serverProcess';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** Starts the real server on `databaseUrl`, with catchers for its e-mail and SMS. */
export async function startTestServer(databaseUrl: string) {
  const mail = await startMailCatcher();
  const sms = await startSmsCatcher();
  const environment = {
    ...BASE_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    SMS_GATEWAY_URL: sms.url,
  };
  const instances: RunningServer[] = [];

  /** Starts another instance on the same database and returns its URL. */
  async function startInstance(overrides: Record<string, string> = {}) {
    const instance = await startServer(parseSettings({ ...environment, ...overrides }));
    instances.push(instance);
    return instance.url;
  }

  const url = await startInstance();
  const anonymous = createApiCaller(url);

  async function requestCode(contact = createUniqueEmail()) {
    const { challengeId } = await anonymous.sendRequest(authEndpoints.start, { body: { contact } });
    return { challengeId, code: await (isEmailContact(contact) ? mail : sms).waitForCode(contact) };
  }

  async function signIn(contact = createUniqueEmail()) {
    const session = await anonymous.sendRequest(authEndpoints.verify, {
      body: await requestCode(contact),
    });
    return { ...session, ...createApiCaller(url, session.token) };
  }

  async function signInAsStaff() {
    const contact = createUniqueEmail();
    await setUserRole(databaseUrl, contact, 'staff');
    return signIn(contact);
  }

  /** Returns every row of every table as one string. */
  async function dumpRows(): Promise<string> {
    const [{ xml }] = await runQuery(
      databaseUrl,
      `select schema_to_xml('public', false, false, '') as xml`,
    );
    return xml;
  }

  return {
    url,
    environment,
    mail,
    sms,
    anonymous,
    startInstance,
    requestCode,
    signIn,
    signInAsStaff,
    dumpRows,
    runQuery: (text: string, values?: unknown[]) => runQuery(databaseUrl, text, values),
    close: () => Promise.all([...instances, mail, sms].map((resource) => resource.close())),
  };
}

/** Gives the calling test file a server and a database. The result is filled in `beforeAll`. */
export function setUpTestServer() {
  const server = {} as TestServer;
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
    Object.assign(server, await startTestServer(database.url));
  });
  afterAll(async () => {
    await server.close?.();
    await database.drop();
  });
  return server;
}
