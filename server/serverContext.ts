import { type CodeLimiter, createCodeLimiter } from './auth/codeLimiter';
import { createDatabase, type Database } from './db/database';
import type { Settings } from './settings';

export interface ServerContext {
  settings: Settings;
  db: Database;
  codeLimiter: CodeLimiter;
}

/** Opens no connection until the first query. */
export function createServerContext(settings: Settings): ServerContext {
  const db = createDatabase(settings);
  return { settings, db, codeLimiter: createCodeLimiter(db, settings) };
}
