import { createPersistoid, getStoredState, purgeStoredState, type Storage } from 'redux-persist';
import { z } from 'zod';
import { AppError } from '@/services/appError';
import type { KeyValueStorage } from '@/services/device/types';
import { countUtf8Bytes } from '../byteSize';
import { runStorageOperation } from './runStorageOperation';

const FORMAT_VERSION = 1;
/** Android's AsyncStorage accepts a value over 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

/** Every method rejects with `storage_failed` when the storage does. */
export interface Persistence {
  /** Null when `key` is absent. Rejects on another format version or a `schema` mismatch. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Resolves once the storage has `value`. Rejects with `quota` when it exceeds `maxBytes`. */
  writeValue(key: string, value: object, maxBytes?: number): Promise<void>;
  /** Removes `keys` in order, stopping at the first failure. */
  removeValues(keys: string[]): Promise<void>;
}

interface ValueConfig {
  key: string;
  storage: Storage;
  serialize: false;
  deserialize: false;
}

/**
 * Uses redux-persist's reader and writer directly. Its `persistReducer` writes after the state has
 * changed, so a failed write would look saved, and it overwrites a value that it failed to read.
 */
export function createPersistence(storage: KeyValueStorage): Persistence {
  /** Encodes JSON once. By default redux-persist does it twice, which escapes every quote. */
  function createConfig(key: string, maxBytes = MAX_VALUE_BYTES): ValueConfig {
    const jsonStorage: Storage = {
      getItem: async (storageKey) => JSON.parse((await storage.getItem(storageKey)) ?? 'null'),
      async setItem(storageKey, state) {
        const json = JSON.stringify(state);
        if (countUtf8Bytes(json) > maxBytes) {
          throw new AppError('quota');
        }
        await storage.setItem(storageKey, json);
      },
      removeItem: (storageKey) => storage.removeItem(storageKey),
    };
    return { key, storage: jsonStorage, serialize: false, deserialize: false };
  }

  return {
    readValue: (key, schema) =>
      runStorageOperation(async () => {
        const state = await getStoredState(createConfig(key));
        const stateSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });
        return state ? schema.parse(stateSchema.parse(state).value) : null;
      }),

    writeValue: (key, value, maxBytes) =>
      runStorageOperation(async () => {
        const persistoid = createPersistoid({
          ...createConfig(key, maxBytes),
          // Without this handler, `flush` resolves after a failed write.
          writeFailHandler: (error) => {
            throw error;
          },
        });
        persistoid.update({ version: FORMAT_VERSION, value });
        await persistoid.flush();
      }),

    removeValues: (keys) =>
      runStorageOperation(async () => {
        for (const key of keys) {
          await purgeStoredState(createConfig(key));
        }
      }),
  };
}
