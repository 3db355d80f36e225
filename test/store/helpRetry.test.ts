import { randomUUID } from 'node:crypto';
import { helpEndpoints } from '@/domain/api/help';
import { sendAuthorizedRequest } from '@/store/api/sendAuthorizedRequest';
import { submitHelpRequest } from '@/store/api/submitHelpRequest';
import { setUpPhones } from './support/setUpPhones';

const { createSignedInPhone } = setUpPhones();
const CONTENT = { topic: 'safety', workplaceId: null, body: 'First', shareData: false };

/** Submits one draft twice, as a phone does after a lost response. */
async function submitAndRetry(changes) {
  const { phone } = await createSignedInPhone();
  const draftId = randomUUID();
  await phone.dispatch(submitHelpRequest(draftId, CONTENT));
  await phone.dispatch(submitHelpRequest(draftId, { ...CONTENT, ...changes }));
  return phone.dispatch(sendAuthorizedRequest(helpEndpoints.list, {}));
}

test('a retry with edited text adds it as a reply', async () => {
  expect(await submitAndRetry({ body: 'Second' })).toMatchObject([
    { body: 'First', replies: [{ text: 'Second' }] },
  ]);
});

test('a draft rewritten about another topic leaves the first request intact', async () => {
  expect(await submitAndRetry({ topic: 'pay', body: 'Second' })).toMatchObject([
    { topic: 'pay', body: 'Second' },
    { topic: 'safety', body: 'First' },
  ]);
});
