import { eq } from 'drizzle-orm';
import { LIMITS } from '@/domain/limits';
import type { Language } from '@/domain/records/fields';
import { isEligibleBirthDate, type Profile, type User } from '@/domain/records/user';
import { detachSessions } from '@/server/auth/sessions';
import { challenges } from '@/server/auth/tables';
import { type Executor, runTransaction } from '@/server/db/database';
import { mapUniqueViolation } from '@/server/db/databaseErrors';
import { ApiError } from '@/server/http/apiError';
import type { ServerContext } from '@/server/serverContext';
import { getTodayInIsrael } from '@/server/time';
import { requireAccount } from './requireAccount';
import { users } from './tables';

const userColumns = {
  id: users.id,
  role: users.role,
  contact: users.contact,
  name: users.name,
  birthDate: users.birthDate,
  city: users.city,
  prefTypes: users.prefTypes,
  minWage: users.minWage,
  maxDistanceKm: users.maxDistanceKm,
  language: users.language,
  createdAt: users.createdAt,
};

export async function getUser(db: Executor, userId: string): Promise<User> {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, userId));
  return requireAccount(user);
}

/** Serialises the user's writes until `transaction` ends. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  requireAccount(user);
}

/** Returns the account of `contact`, creating it if needed. An absent `language` is unchanged. */
export async function upsertUser(
  db: Executor,
  contact: string,
  language?: Language,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ contact, language })
    .onConflictDoUpdate({ target: users.contact, set: { contact, language } })
    .returning(userColumns);
  return user;
}

export async function updateProfile(
  db: Executor,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  const current = await getUser(db, userId);
  if (Object.keys(changes).length === 0) {
    return current;
  }
  const { birthDate } = changes;
  if (
    birthDate &&
    birthDate !== current.birthDate &&
    !isEligibleBirthDate(birthDate, getTodayInIsrael())
  ) {
    throw new ApiError(
      'age_out_of_range',
      `birthDate must give an age from ${LIMITS.minUserAge} to ${LIMITS.maxUserAge}`,
    );
  }
  const [user] = await db
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning(userColumns);
  return requireAccount(user);
}

export async function updateContact(db: Executor, userId: string, contact: string): Promise<User> {
  const [user] = await db
    .update(users)
    .set({ contact })
    .where(eq(users.id, userId))
    .returning(userColumns)
    .catch(mapUniqueViolation('contact_taken'));
  return requireAccount(user);
}

/** Foreign keys cascade the deletion to the user's records and help requests. */
export async function deleteAccount(
  { db, codeLimiter }: ServerContext,
  userId: string,
): Promise<void> {
  const { contact } = await getUser(db, userId);
  await codeLimiter.resetContact(contact);
  await runTransaction(db, async (transaction) => {
    await detachSessions(transaction, userId);
    await transaction.delete(challenges).where(eq(challenges.contact, contact));
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
