import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from '@/dev/loopback';

function getCommandOutput(command: string, ...commandArguments: string[]) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  const { uid, gid } = userInfo();
  return uid === 0
    ? {
        uid: Number(getCommandOutput('id', '-u', 'nobody')),
        gid: Number(getCommandOutput('id', '-g', 'nobody')),
      }
    : { uid, gid };
}

async function findFreePort() {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await closeHttpServer(probe);
  return port;
}

/** Starts a throwaway cluster that a test can crash and restart. */
export async function startPostgresCluster() {
  const binDirectory = getCommandOutput('pg_config', '--bindir');
  const owner = getClusterOwner();
  const directory = await mkdtemp(path.join(tmpdir(), 'shiftworth-cluster-'));
  await chown(directory, owner.uid, owner.gid);

  function runTool(name: string, ...toolArguments: string[]) {
    const options = { ...owner, cwd: directory };
    return promisify(execFile)(
      path.join(binDirectory, name),
      ['--pgdata=data', ...toolArguments],
      options,
    );
  }

  await runTool(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const port = await findFreePort();
  const start = () =>
    runTool(
      'pg_ctl',
      '--log=postgres.log',
      `--options=-h ${LOOPBACK_HOST} -p ${port} -k ''`,
      'start',
    );
  /** Skips the shutdown checkpoint, so the next start runs crash recovery. */
  const crash = () => runTool('pg_ctl', '--mode=immediate', 'stop');
  await start();

  return {
    url: `postgres://postgres@${LOOPBACK_HOST}:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(directory, { recursive: true })),
  };
}
