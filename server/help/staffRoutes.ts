import type { FastifyInstance } from 'fastify';
import { staffHelpEndpoints } from '@/domain/api/help';
import { NOW } from '@/server/db/columns';
import type { Executor } from '@/server/db/database';
import { addRoute } from '@/server/http/addRoute';
import { ApiError } from '@/server/http/apiError';
import { getUser } from '@/server/me/accounts';
import { REPLY_NOTICES } from '@/server/messaging/messages';
import { sendMessage } from '@/server/messaging/sendMessage';
import type { ServerContext } from '@/server/serverContext';
import { listStaffMembers } from '@/server/staff/listStaffMembers';
import { getSharedJob } from './getSharedJob';
import { getStaffRequest, listInbox } from './requestViews';
import { addReply, changeRequest } from './threads';

async function assertStaffMember(db: Executor, assigneeId: string): Promise<void> {
  const members = await listStaffMembers(db);
  if (!members.some((member) => member.id === assigneeId)) {
    throw new ApiError('invalid_request', 'assigneeId is not the id of a staff member');
  }
}

async function sendReplyNotice({ db, settings }: ServerContext, userId: string): Promise<void> {
  const { contact, language } = await getUser(db, userId);
  await sendMessage(settings, contact, REPLY_NOTICES[language]);
}

export function addStaffHelpRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, staffHelpEndpoints.list, ({ query }) => listInbox(db, query));
  addRoute(app, staffHelpEndpoints.listMembers, () => listStaffMembers(db));
  addRoute(app, staffHelpEndpoints.get, ({ params }) => getStaffRequest(db, params.id));
  addRoute(app, staffHelpEndpoints.getSharedJob, ({ params }) => getSharedJob(db, params.id));

  addRoute(app, staffHelpEndpoints.update, async ({ session: { userId }, params, body }) => {
    if (body.assigneeId) {
      await assertStaffMember(db, body.assigneeId);
    }
    await changeRequest(db, params.id, { userId, role: 'staff' }, (request) => ({
      ...body,
      shareData: request.shareData && body.status !== 'closed',
      updatedAt: NOW,
    }));
    return getStaffRequest(db, params.id);
  });

  addRoute(app, staffHelpEndpoints.reply, async ({ session: { userId }, params, body, log }) => {
    const request = await addReply(db, params.id, { userId, role: 'staff' }, body);
    if (request) {
      // Not awaited: the reply is saved, and a slow or failing gateway must not hide that.
      sendReplyNotice(context, request.userId).catch((error: unknown) =>
        log.error({ err: error }, 'reply notice failed'),
      );
    }
    return getStaffRequest(db, params.id);
  });

  addRoute(app, staffHelpEndpoints.markRead, async ({ session: { userId }, params }) => {
    await changeRequest(db, params.id, { userId, role: 'staff' }, () => ({ unreadByStaff: false }));
    return getStaffRequest(db, params.id);
  });
}
