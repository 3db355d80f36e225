import { createAction } from '@reduxjs/toolkit';
import type { JobAd } from '@/domain/records/jobAd';
import type { User } from '@/domain/records/user';
import type { StoredRecords } from '../records/storedRecords';
import type { UserSettings } from '../settings/userSettings';

export type SessionEndReason = 'signedOut' | 'sessionExpired' | 'deleted';

/** Every slice that holds personal data replaces it on this action. */
export const sessionStarted = createAction<{
  user: User;
  records: StoredRecords;
  settings: UserSettings;
  ads: JobAd[];
}>('session/started');

/** Every slice that holds personal data resets on this action. */
export const sessionEnded = createAction<SessionEndReason>('session/ended');
