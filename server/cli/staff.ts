import { migrateDatabase } from '@/server/db/migrateDatabase';
import { parseDatabaseUrl } from '@/server/settings';
import { setUserRole } from '@/server/staff/setUserRole';
import { runCommand } from './runCommand';

runCommand(async () => {
  // An unquoted phone number with spaces arrives as several arguments.
  const [action, ...contactParts] = process.argv.slice(2);
  if (!['grant', 'revoke'].includes(action) || contactParts.length === 0) {
    throw new Error('Usage: npm run staff -- grant|revoke CONTACT');
  }
  const databaseUrl = parseDatabaseUrl(process.env);
  const contact = contactParts.join(' ');
  const role = action === 'grant' ? 'staff' : 'teen';

  await migrateDatabase(databaseUrl);
  await setUserRole(databaseUrl, contact, role);
  console.log(`${contact} now has the role "${role}".`);
});
