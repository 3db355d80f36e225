import { scheduleCleanup } from './auth/cleanup';
import { migrateDatabase } from './db/migrateDatabase';
import { createApp } from './http/createApp';
import { registerRoutes } from './registerRoutes';
import { createServerContext } from './serverContext';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  /** Stops listening, completes the requests in flight and closes the database pool. */
  close(): Promise<void>;
}

/** Migrates the database, then listens. With `PORT` 0 the system picks a free port. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL);

  const context = createServerContext(settings);
  const app = createApp(settings);
  app.addHook('onClose', () => context.db.$client.end());
  app.register(registerRoutes, context);
  scheduleCleanup(app, context.db);
  await app.ready();

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (cause: Error) => {
      await app.close();
      throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, { cause });
    });
  return { url, close: () => app.close() };
}
