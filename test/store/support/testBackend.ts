import { startTestServer } from '@/test/server/support/testServer';
import { createTestDatabase } from '@/test/support/testDatabase';

const HIGH_CODE_LIMITS = { SMS_DAILY_BUDGET: '1000000', CODES_PER_IP_PER_HOUR: '1000000' };
const FIRST_PHONE_NUMBER = 972_522_300_000;

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Starts real server instances on one new database. Sign-in is by SMS, the faster channel. */
export async function startTestBackend(instanceCount = 1) {
  const database = await createTestDatabase();
  const server = await startTestServer(database.url);
  const serverUrls = await Promise.all(
    Array.from({ length: instanceCount }, () => server.startInstance(HIGH_CODE_LIMITS)),
  );
  let contactCount = 0;

  return {
    databaseUrl: database.url,
    serverUrls,
    createContact: () => `+${FIRST_PHONE_NUMBER + contactCount++}`,
    waitForCode: (contact: string) => server.sms.waitForCode(contact),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
