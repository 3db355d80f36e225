import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PRELOAD_PATH = path.join(__dirname, 'hideNetworkInterfaces.cjs');

type Environment = Record<string, string>;

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Keeps Expo CLI and its subprocesses from contacting any address but loopback. */
export const LOOPBACK_ENVIRONMENT = {
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(PRELOAD_PATH)}`,
};

export function spawnExpo(args: string[], environment: Environment): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

export async function runExpoExport(args: string[]): Promise<void> {
  const expoProcess = spawnExpo(['export', ...args], LOOPBACK_ENVIRONMENT);
  const [exitCode] = await once(expoProcess, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
