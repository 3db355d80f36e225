import { and, eq, ne } from 'drizzle-orm';
import type { User } from '@/domain/records/user';
import { limitSessionLifetimes } from '@/server/auth/sessions';
import { type Executor, runWithConnection } from '@/server/db/database';
import { helpRequests } from '@/server/help/tables';
import { users } from '@/server/me/tables';
import { normalizeContact } from '@/server/messaging/contacts';

async function grantStaffRole(transaction: Executor, contact: string): Promise<void> {
  const [user] = await transaction
    .insert(users)
    .values({ contact, role: 'staff' })
    .onConflictDoUpdate({ target: users.contact, set: { role: 'staff' } })
    .returning({ id: users.id });
  await limitSessionLifetimes(transaction, user.id, 'staff');
}

async function revokeStaffRole(transaction: Executor, contact: string): Promise<void> {
  const [user] = await transaction
    .update(users)
    .set({ role: 'teen' })
    .where(eq(users.contact, contact))
    .returning({ id: users.id });
  if (!user) {
    throw new Error(`No account has the contact ${contact}`);
  }
  await transaction
    .update(helpRequests)
    .set({ assigneeId: null })
    .where(and(eq(helpRequests.assigneeId, user.id), ne(helpRequests.status, 'closed')));
}

/** `staff` creates the account if needed. `teen` unassigns the account's unclosed help requests. */
export async function setUserRole(
  databaseUrl: string,
  typedContact: string,
  role: User['role'],
): Promise<void> {
  const contact = normalizeContact(typedContact);
  const changeRole = role === 'staff' ? grantStaffRole : revokeStaffRole;
  await runWithConnection(databaseUrl, (connection) =>
    connection.transaction((transaction) => changeRole(transaction, contact)),
  );
}
