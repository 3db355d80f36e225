import { eq } from 'drizzle-orm';
import type { StaffMember } from '@/domain/records/helpRequest';
import type { Executor } from '@/server/db/database';
import { users } from '@/server/me/tables';

export async function listStaffMembers(db: Executor): Promise<StaffMember[]> {
  return db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(eq(users.role, 'staff'))
    .orderBy(users.name, users.id);
}
