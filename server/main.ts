import { once } from 'node:events';
import { runCommand } from './cli/runCommand';
import { parseSettings } from './settings';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20_000;

runCommand(async () => {
  const server = await startServer(parseSettings(process.env));
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  // The process exits by itself once the requests and notices in flight have completed.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
});
