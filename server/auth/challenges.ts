import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { CODE_LENGTH } from '@/domain/api/auth';
import type { Language } from '@/domain/records/fields';
import { isEmailContact } from '@/domain/records/user';
import { addSecondsToNow, NOW } from '@/server/db/columns';
import { ApiError } from '@/server/http/apiError';
import { normalizeContact } from '@/server/messaging/contacts';
import { createCodeMessage } from '@/server/messaging/messages';
import { sendMessage } from '@/server/messaging/sendMessage';
import type { ServerContext } from '@/server/serverContext';
import { computeHmac } from './computeHmac';
import { challenges } from './tables';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

interface ChallengeRequest {
  contact: string;
  language?: Language;
  ipAddress: string;
  /** The account that is changing its contact. Absent for a sign-in. */
  userId?: string;
}

interface ChallengeAnswer {
  challengeId: string;
  code: string;
  /** Must equal the `userId` that started the challenge. */
  userId?: string;
}

/** Sends a code. It reads no account, so neither the reply nor its timing reveals one. */
export async function startChallenge(
  { db, settings, codeLimiter }: ServerContext,
  { contact: typedContact, language, ipAddress, userId }: ChallengeRequest,
): Promise<{ challengeId: string }> {
  const contact = normalizeContact(typedContact);
  if (!isEmailContact(contact) && !settings.SMS_GATEWAY_URL) {
    throw new ApiError('sms_unavailable', 'No SMS gateway is configured');
  }
  await codeLimiter.countCode(contact, ipAddress);

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await sendMessage(
      settings,
      contact,
      createCodeMessage(language ?? 'he', code, CODE_LIFETIME_MINUTES),
    );
  } catch (error) {
    await codeLimiter.refundCode(contact);
    throw error;
  }

  await db.insert(challenges).values({
    id: challengeId,
    contact,
    codeHash: computeHmac(settings.AUTH_SECRET, challengeId + code),
    language,
    userId,
    expiresAt: addSecondsToNow(CODE_LIFETIME_MINUTES * 60),
  });
  return { challengeId };
}

/** Consumes the challenge and returns the contact that its code proves. */
export async function verifyChallenge(
  { db, settings, codeLimiter }: ServerContext,
  { challengeId, code, userId }: ChallengeAnswer,
): Promise<{ contact: string; language?: Language }> {
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const [challenge] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        eq(challenges.id, challengeId),
        userId ? eq(challenges.userId, userId) : isNull(challenges.userId),
        lt(challenges.attemptCount, MAX_ATTEMPTS),
        gt(challenges.expiresAt, NOW),
      ),
    )
    .returning();
  if (!challenge) {
    throw new ApiError(
      'code_expired',
      'The challenge is unknown, expired, used or out of attempts',
    );
  }

  const codeHash = computeHmac(settings.AUTH_SECRET, challengeId + code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) {
    throw new ApiError('wrong_code', 'code does not match the challenge');
  }

  const { rowCount } = await db.delete(challenges).where(eq(challenges.id, challengeId));
  if (rowCount === 0) {
    throw new ApiError('code_expired', 'A concurrent request used the challenge');
  }
  await codeLimiter.resetContact(challenge.contact);
  return { contact: challenge.contact, language: challenge.language ?? undefined };
}
