import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import packageJson from '@/package.json';

const PROJECT_ROOT = path.join(__dirname, '../../..');
/** The arguments between `node` and the entry point in `npm start`. */
const NODE_ARGUMENTS = packageJson.scripts.start.split(' ').slice(1, -1);
const MAX_OUTPUT_LENGTH = 100_000;

export const BASE_ENVIRONMENT = {
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Shiftworth <no-reply@example.org>',
  AUTH_SECRET: 'a-secret-that-only-the-tests-use',
  CODES_PER_IP_PER_HOUR: '100000',
  DATABASE_POOL_SIZE: '5',
  LOG_LEVEL: 'silent',
};

/** Runs a TypeScript entry point in a process of its own, as the package scripts do. */
export function spawnScript(scriptArguments: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, ...scriptArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      if (output.length < MAX_OUTPUT_LENGTH) output += chunk;
    });
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, exit, getOutput: () => output };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts a server process and resolves once it listens. */
export async function spawnServer(environment: Record<string, string>, script = 'server/main.ts') {
  const { child, exit, getOutput } = spawnScript([script], { ...environment, LOG_LEVEL: 'info' });
  const findUrl = () => /listening at (http:[^"]+)"/.exec(getOutput())?.[1];
  while (!findUrl()) {
    const event = await Promise.race([once(child.stdout, 'data'), exit]);
    if ('exitCode' in event) throw new Error(`${script} exited: ${event.output}`);
  }
  return {
    url: findUrl()!,
    pid: child.pid!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
