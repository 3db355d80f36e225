import { v5 as createNameBasedUuid } from 'uuid';
import type { HelpRequestContent } from '@/domain/records/helpRequest';
import { updateUserSettings } from '../settings/userSettings';
import { syncNow } from '../sync/syncThunks';
import type { AppThunk } from '../types';
import { helpApi } from './helpApi';

const { createHelpRequest, sendHelpReply } = helpApi.endpoints;

/** Returns the request's id. The draft stays stored until then, and a retry reuses `draftId`. */
export function submitHelpRequest(
  draftId: string,
  content: HelpRequestContent,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const helpDraft = { id: draftId, ...content };
    await dispatch(updateUserSettings({ helpDraft }));
    if (content.shareData) {
      // Staff read the job from the server, so its queued records go first.
      await dispatch(syncNow());
    }
    const request = await dispatch(createHelpRequest.initiate({ body: helpDraft })).unwrap();

    // After a lost response `request` is the first attempt, without the edits made since.
    const storedTexts = [request.body, ...request.replies.map((reply) => reply.text)];
    const hasNewText = !storedTexts.includes(content.body);
    const hasNewSubject =
      request.topic !== content.topic || request.workplaceId !== content.workplaceId;
    if (hasNewSubject || (hasNewText && request.status === 'closed')) {
      return dispatch(submitHelpRequest(createNameBasedUuid('next', draftId), content));
    }
    if (hasNewText) {
      const reply = { params: { id: request.id }, body: { text: content.body } };
      await dispatch(sendHelpReply.initiate(reply)).unwrap();
    }
    await dispatch(updateUserSettings({ helpDraft: null }));
    return request.id;
  };
}
