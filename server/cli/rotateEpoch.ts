import { parseDatabaseUrl } from '@/server/settings';
import { rotateEpoch } from '@/server/sync/epoch';
import { runCommand } from './runCommand';

runCommand(async () => {
  const epoch = await rotateEpoch(parseDatabaseUrl(process.env));
  console.log(`The sync epoch is now ${epoch}. Phones resend their records at their next sync.`);
});
