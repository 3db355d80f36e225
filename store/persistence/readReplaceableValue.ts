import type { z } from 'zod';
import type { StoreContext } from '../types';

/**
 * Reads a cache or the preferences. An unreadable one counts as absent, so that it cannot lock the
 * user out of their records. It stays in storage until a newer value replaces it.
 */
export async function readReplaceableValue<Value>(
  { persistence, crashReporter }: StoreContext,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return await persistence.readValue(key, schema);
  } catch (error) {
    crashReporter.reportError(error);
    return null;
  }
}
