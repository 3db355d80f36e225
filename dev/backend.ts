import { randomBytes } from 'node:crypto';
import { authEndpoints } from '@/domain/api/auth';
import { isEmailContact } from '@/domain/records/user';
import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { parseSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import type { ChallengeAnswer } from '@/store/session/signIn';
import type { Catcher } from './catchers/inbox';
import { startMailCatcher } from './catchers/mailCatcher';
import { startSmsCatcher } from './catchers/smsCatcher';

/** The real server, with catchers in place of the mail server and the SMS gateway. */
export interface Backend {
  url: string;
  databaseUrl: string;
  api: ApiClient;
  mail: Catcher;
  sms: Catcher;
  close(): Promise<void>;
}

export async function startBackend(
  databaseUrl: string,
  settingOverrides: Record<string, string> = {},
): Promise<Backend> {
  const [mail, sms] = await Promise.all([startMailCatcher(), startSmsCatcher()]);
  const closeCatchers = (): Promise<unknown> => Promise.all([mail.close(), sms.close()]);

  try {
    const server = await startServer(
      parseSettings({
        DATABASE_URL: databaseUrl,
        PORT: '0',
        AUTH_SECRET: randomBytes(32).toString('hex'),
        SMTP_URL: mail.url,
        MAIL_FROM: 'Shiftworth <no-reply@example.org>',
        SMS_GATEWAY_URL: sms.url,
        // Every local sign-in comes from one address.
        CODES_PER_IP_PER_HOUR: '1000000',
        LOG_LEVEL: 'error',
        ...settingOverrides,
      }),
    );
    return {
      url: server.url,
      databaseUrl,
      api: createHttpApiClient(server.url),
      mail,
      sms,
      close: () => server.close().finally(closeCatchers),
    };
  } catch (error) {
    await closeCatchers();
    throw error;
  }
}

export function getCatcher(backend: Backend, contact: string): Catcher {
  return isEmailContact(contact) ? backend.mail : backend.sms;
}

/** Starts a sign-in for `contact`, which must be normalised, and reads the code that it sends. */
export async function requestCode(backend: Backend, contact: string): Promise<ChallengeAnswer> {
  const catcher = getCatcher(backend, contact);
  catcher.markAllRead(contact);
  const { challengeId } = await backend.api.sendRequest(authEndpoints.start, { body: { contact } });
  return { challengeId, code: await catcher.waitForCode(contact) };
}
