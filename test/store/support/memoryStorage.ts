type StorageOperation = 'getItem' | 'setItem' | 'removeItem';

export function createMemoryStorage(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  const storage = {
    values,
    /** Runs before each operation, which it can delay or fail. */
    beforeOperation: (_operation: StorageOperation, _key: string): unknown => undefined,

    failOn(failingOperation: StorageOperation, keyPart = '') {
      storage.beforeOperation = (operation, key) => {
        if (operation === failingOperation && key.includes(keyPart)) {
          throw new Error(`Simulated ${operation} failure`);
        }
      };
    },
    clearFaults() {
      storage.beforeOperation = () => undefined;
    },
    /** All keys and values as one string. */
    dump: () => JSON.stringify([...values]),

    async getItem(key: string) {
      await storage.beforeOperation('getItem', key);
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      await storage.beforeOperation('setItem', key);
      values.set(key, value);
    },
    async removeItem(key: string) {
      await storage.beforeOperation('removeItem', key);
      values.delete(key);
    },
  };
  return storage;
}
