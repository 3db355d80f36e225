import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import { addSecondsToNow, NOW } from '@/server/db/columns';
import type { Executor } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';
import { requireAccount } from '@/server/me/requireAccount';
import { users } from '@/server/me/tables';
import { CURRENT_EPOCH } from '@/server/sync/epoch';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/server/time';
import { sessions } from './tables';

const TOKEN_BYTES = 32;
/** A larger burst is spread over several pool connections. */
const MAX_TOKENS_PER_QUERY = 16;
const LIFETIME_SECONDS = { teen: 90 * SECONDS_PER_DAY, staff: 7 * SECONDS_PER_DAY };
const DELETED_ACCOUNT_RETENTION_SECONDS = 30 * SECONDS_PER_DAY;
/** The expiry slides at most this often, so most requests write nothing. */
const RENEWAL_INTERVAL_SECONDS = SECONDS_PER_HOUR;

export interface Session {
  tokenHash: string;
  userId: string;
  role: User['role'];
  /** `rev` and `epoch` are read with the token, so a sync with no changes costs one query. */
  rev: number;
  epoch: string;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Executor, user: User): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: addSecondsToNow(LIFETIME_SECONDS[user.role]),
  });
  return token;
}

/** Returns a function that resolves a bearer token to its session and slides its expiry. */
export function createAuthenticator(db: Executor): (token: string) => Promise<Session> {
  const selectSessions = db
    .select({
      tokenHash: sessions.tokenHash,
      remainingSeconds: sql<number>`date_part('epoch', ${sessions.expiresAt} - ${NOW})`,
      epoch: CURRENT_EPOCH,
      user: { id: users.id, role: users.role, rev: users.rev },
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, NOW),
      ),
    )
    .prepare('select_sessions');

  // Requests that arrive in the same event loop iteration share one query. Nothing is cached, so
  // a sign-out or role change applies at once on every instance.
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await selectSessions.execute({ tokenHashes });
      const rowsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash));
    },
    { cache: false, maxBatchSize: MAX_TOKENS_PER_QUERY, batchScheduleFn: setImmediate },
  );

  return async (token) => {
    const tokenHash = hashToken(token);
    const session = await sessionLoader.load(tokenHash);
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is unknown or expired');
    }
    const { id: userId, role, rev } = requireAccount(session.user);

    if (session.remainingSeconds < LIFETIME_SECONDS[role] - RENEWAL_INTERVAL_SECONDS) {
      await db
        .update(sessions)
        .set({ expiresAt: addSecondsToNow(LIFETIME_SECONDS[role]) })
        .where(and(eq(sessions.tokenHash, tokenHash), eq(sessions.userId, userId)));
    }
    return { tokenHash, userId, role, rev, epoch: session.epoch };
  };
}

export async function revokeSession(db: Executor, { tokenHash }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Shortens the user's sessions to the lifetime of `role`. */
export async function limitSessionLifetimes(
  db: Executor,
  userId: string,
  role: User['role'],
): Promise<void> {
  const expiresAt = addSecondsToNow(LIFETIME_SECONDS[role]);
  await db
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, expiresAt)));
}

/** Keeps only the token hashes, so that the user's other phones get `account_deleted`. */
export async function detachSessions(db: Executor, userId: string): Promise<void> {
  await db
    .update(sessions)
    .set({ userId: null, expiresAt: addSecondsToNow(DELETED_ACCOUNT_RETENTION_SECONDS) })
    .where(eq(sessions.userId, userId));
}
