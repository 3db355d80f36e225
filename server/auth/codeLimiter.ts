import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerErrorCode } from '@/domain/api/errors';
import { isEmailContact } from '@/domain/records/user';
import type { Database } from '@/server/db/database';
import { throwDatabaseUnavailable } from '@/server/db/databaseErrors';
import { ApiError } from '@/server/http/apiError';
import type { Settings } from '@/server/settings';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/server/time';
import { computeHmac } from './computeHmac';
import { rateLimits } from './tables';

const CODES_PER_CONTACT_PER_HOUR = 5;
const CODES_PER_CONTACT_PER_DAY = 10;

export interface CodeLimiter {
  /** Counts one code. Rejects with `rate_limited`, or `sms_unavailable` past the SMS budget. */
  countCode(contact: string, ipAddress: string): Promise<void>;
  /** Reverts the contact's count and the SMS budget for a code that was not sent. */
  refundCode(contact: string): Promise<void>;
  resetContact(contact: string): Promise<void>;
}

async function consumePoint(
  limiter: RateLimiterPostgres,
  key: string,
  errorCode: ServerErrorCode,
): Promise<void> {
  await limiter.consume(key).catch((rejection: unknown) => {
    if (rejection instanceof RateLimiterRes) {
      throw new ApiError(errorCode, `The ${limiter.keyPrefix} code limit is reached`);
    }
    throwDatabaseUnavailable(rejection);
  });
}

/** Counters are in PostgreSQL, so instances share them. Their keys are HMACs, never contacts. */
export function createCodeLimiter(db: Database, settings: Settings): CodeLimiter {
  function createLimiter(keyPrefix: string, points: number, duration: number): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
  }

  const ipLimiter = createLimiter('ip-hourly', settings.CODES_PER_IP_PER_HOUR, SECONDS_PER_HOUR);
  const smsLimiter = createLimiter('sms-daily', settings.SMS_DAILY_BUDGET, SECONDS_PER_DAY);
  const contactLimiters = [
    createLimiter('contact-hourly', CODES_PER_CONTACT_PER_HOUR, SECONDS_PER_HOUR),
    createLimiter('contact-daily', CODES_PER_CONTACT_PER_DAY, SECONDS_PER_DAY),
  ];

  function getKey(value: string): string {
    return computeHmac(settings.AUTH_SECRET, value);
  }

  async function countCode(contact: string, ipAddress: string): Promise<void> {
    await consumePoint(ipLimiter, getKey(ipAddress), 'rate_limited');
    for (const limiter of contactLimiters) {
      await consumePoint(limiter, getKey(contact), 'rate_limited');
    }
    if (!isEmailContact(contact)) {
      await consumePoint(smsLimiter, 'all', 'sms_unavailable');
    }
  }

  async function refundCode(contact: string): Promise<void> {
    const refunds = contactLimiters.map((limiter) => limiter.reward(getKey(contact)));
    if (!isEmailContact(contact)) {
      refunds.push(smsLimiter.reward('all'));
    }
    await Promise.all(refunds).catch(throwDatabaseUnavailable);
  }

  async function resetContact(contact: string): Promise<void> {
    const deletions = contactLimiters.map((limiter) => limiter.delete(getKey(contact)));
    await Promise.all(deletions).catch(throwDatabaseUnavailable);
  }

  return { countCode, refundCode, resetContact };
}
