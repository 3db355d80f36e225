import { eq } from 'drizzle-orm';
import { type JobLog, resolveWorkplaceStatus } from '@/domain/records/jobLog';
import type { Executor } from '@/server/db/database';
import { ApiError } from '@/server/http/apiError';
import { users } from '@/server/me/tables';
import { readJobRecords } from '@/server/sync/readRecords';
import { helpRequests } from './tables';
import { requireRequest } from './threads';

async function findJobLog(
  db: Executor,
  userId: string,
  workplaceId: string,
): Promise<JobLog | null> {
  const { workplaces, ...records } = await readJobRecords(db, userId, workplaceId);
  const [workplace] = workplaces;
  const shifts = records.shifts.filter((shift) => !shift.deleted);
  const hasChildRecords = Object.values(records).some((group) => group.length > 0);
  // As on the phone, a removed job shows again when another phone's record arrives for it.
  if (!workplace || (workplace.deleted && !hasChildRecords)) {
    return null;
  }
  const settlement = records.settlements.find((record) => !record.deleted) ?? null;
  return {
    workplace: resolveWorkplaceStatus({ ...workplace, deleted: false }, settlement),
    shifts: shifts.sort((a, b) => (a.date + a.start).localeCompare(b.date + b.start)),
    leaves: records.leaves.filter((leave) => !leave.deleted),
    monthChecks: records.monthChecks.filter((monthCheck) => !monthCheck.deleted),
    settlement,
  };
}

/** The only path from a staff route to a teen's records. Consent is checked on every call. */
export async function getSharedJob(
  db: Executor,
  requestId: string,
): Promise<{ birthDate: string; log: JobLog }> {
  const [row] = await db
    .select({ request: helpRequests, birthDate: users.birthDate })
    .from(helpRequests)
    .innerJoin(users, eq(users.id, helpRequests.userId))
    .where(eq(helpRequests.id, requestId));
  const { request, birthDate } = requireRequest(row);
  if (!request.shareData || !request.workplaceId || request.status === 'closed') {
    throw new ApiError('consent_required', 'The request does not share a job');
  }
  const log = await findJobLog(db, request.userId, request.workplaceId);
  if (!log || !birthDate) {
    throw new ApiError('not_found', 'The shared job was removed or has not been synced');
  }
  return { birthDate, log };
}
