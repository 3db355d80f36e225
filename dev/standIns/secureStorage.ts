import type { KeyValueStorage } from '@/services/device/types';

/** Rejects the keys that expo-secure-store rejects. */
function getStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key "${key}"`);
  return `secure:${key}`;
}

export const browserSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getStorageKey(key)),
};
