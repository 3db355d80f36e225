import { z } from 'zod';
import type { KeyValueStorage } from '@/services/device/types';
import { runStorageOperation } from './runStorageOperation';

const SESSION_KEY = 'session';
const PENDING_DELETIONS_KEY = 'pendingDeletions';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

/** `token` is null when it expired before the deletion was delivered. */
const pendingDeletionSchema = credentialsSchema.extend({ token: z.string().nullable() });
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

/** Every method rejects with `storage_failed` when the secure storage does. */
export interface TokenStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials | null): Promise<void>;
  readPendingDeletions(): Promise<PendingDeletion[]>;
  writePendingDeletions(deletions: PendingDeletion[]): Promise<void>;
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    return runStorageOperation(async () => {
      const json = await secureStorage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    });
  }

  function writeValue(key: string, value: object | null): Promise<void> {
    return runStorageOperation(() =>
      value ? secureStorage.setItem(key, JSON.stringify(value)) : secureStorage.removeItem(key),
    );
  }

  return {
    readCredentials: () => readValue(SESSION_KEY, credentialsSchema),
    writeCredentials: (credentials) => writeValue(SESSION_KEY, credentials),
    readPendingDeletions: async () =>
      (await readValue(PENDING_DELETIONS_KEY, z.array(pendingDeletionSchema))) ?? [],
    writePendingDeletions: (deletions) =>
      writeValue(PENDING_DELETIONS_KEY, deletions.length > 0 ? deletions : null),
  };
}
