import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import open from 'open';
import { runCommand } from '@/server/cli/runCommand';
import { type Backend, startBackend } from '../backend';
import { type CaughtMessage, findCode } from '../catchers/inbox';
import { prepareDevDatabase } from '../database/devDatabase';
import { LOOPBACK_HOST } from '../loopback';
import { startPanel } from '../panel/startPanel';
import { SAMPLE_CONTACTS, seedSampleData } from '../samples/seedSampleData';
import { LOOPBACK_ENVIRONMENT, spawnExpo } from './expoCli';

const METRO_POLL_INTERVAL_MS = 300;

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PANEL_PORT = process.env.PANEL_PORT ?? '8080';

const appUrl = `http://localhost:${METRO_PORT}`;
const panelUrl = `http://localhost:${PANEL_PORT}`;
const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.LAN_HOST ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host) throw new Error('This computer has no LAN address. Join a network or set LAN_HOST.');
  return host;
}

function spawnMetro(): ChildProcess {
  const host = isLan ? getLanHost() : LOOPBACK_HOST;
  return spawnExpo(['start', 'dev', isLan ? '--lan' : '--localhost', '--port', METRO_PORT], {
    ...(isLan ? { REACT_NATIVE_PACKAGER_HOSTNAME: host } : LOOPBACK_ENVIRONMENT),
    EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`,
  });
}

function printMessage(message: CaughtMessage): void {
  const code = findCode(message);
  console.log(
    code
      ? `Code for ${message.recipient}: ${code}`
      : `Message to ${message.recipient}: ${message.text}`,
  );
}

async function openBrowserWhenReady(): Promise<void> {
  while (!(await fetch(`${appUrl}/status`).catch(() => null))) {
    await setTimeout(METRO_POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`
  App with dev panel  ${panelUrl}   (the first load takes about a minute)
  App alone           ${appUrl}
  API                 http://${LOOPBACK_HOST}:${PORT}
  Sample accounts     ${SAMPLE_CONTACTS.teen} (teen), ${SAMPLE_CONTACTS.staff} (staff)
`);
  if (!isLan && process.stdout.isTTY && process.env.BROWSER !== 'none') await open(panelUrl);
}

/** Resolves once Metro has stopped, which SIGINT and SIGTERM cause. */
async function runMetro(): Promise<void> {
  const metro = spawnMetro();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  void openBrowserWhenReady();
  const [exitCode] = await once(metro, 'exit');
  if (exitCode && !metro.killed) throw new Error(`Metro exited with code ${exitCode}`);
}

async function runFrontend(backend: Backend): Promise<void> {
  const panel = await startPanel(backend, appUrl, Number(PANEL_PORT));
  await runMetro().finally(() => panel.close());
}

runCommand(async () => {
  const databaseUrl = await prepareDevDatabase();
  const backend = await startBackend(databaseUrl, {
    PORT,
    HOST: isLan ? '0.0.0.0' : LOOPBACK_HOST,
  });
  try {
    await seedSampleData(backend);
    backend.mail.addListener(printMessage);
    backend.sms.addListener(printMessage);
    await runFrontend(backend);
  } finally {
    await backend.close();
  }
});
