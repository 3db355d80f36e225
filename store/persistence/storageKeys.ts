import { v5 as createNameBasedUuid, NIL } from 'uuid';

/** Values that every user of the phone shares. */
export const DEVICE_KEYS = {
  preferences: 'preferences',
  rateTables: 'rateTables',
  articles: 'articles',
  questions: 'questions',
};

/**
 * Ads are among a user's own values because they reveal where the user is. `user` is last, so an
 * interrupted wipe leaves a session that the server answers with `account_deleted` again.
 */
export function getUserKeys(
  userId: string,
): Record<'records' | 'settings' | 'ads' | 'user', string> {
  return {
    records: `records:${userId}`,
    settings: `settings:${userId}`,
    ads: `ads:${userId}`,
    user: `user:${userId}`,
  };
}

/** Names the user whose records were left on the phone by `contact`, without storing `contact`. */
export function getRecordsOwnerKey(contact: string): string {
  return `recordsOwner:${createNameBasedUuid(contact, NIL)}`;
}
