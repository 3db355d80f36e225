import { questionEndpoints, staffQuestionEndpoints } from '@/domain/api/questions';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let staff: TestUser;

async function replaceQuestions(language: string, texts: string[], previousTexts: string[]) {
  const response = await staff.fetchResponse(staffQuestionEndpoints.replace, {
    params: { language },
    body: { texts, previousTexts },
  });
  return response.status;
}

beforeEach(async () => {
  staff = await server.signInAsStaff();
  await server.runQuery('delete from questions');
  await replaceQuestions('en', ['Pay?', 'Hours?'], []);
  await replaceQuestions('he', ['שכר?'], []);
});

test('reordering one language leaves the other unchanged', async () => {
  await replaceQuestions('en', ['Hours?', 'Pay?'], ['Pay?', 'Hours?']);
  expect(await staff.sendRequest(questionEndpoints.list)).toMatchObject([
    { language: 'en', order: 0, text: 'Hours?' },
    { language: 'en', order: 1, text: 'Pay?' },
    { language: 'he', order: 0, text: 'שכר?' },
  ]);
});

test('of two parallel edits, one gets a conflict', async () => {
  const statuses = await Promise.all(
    ['Tips?', 'Travel?'].map((text) => replaceQuestions('en', [text], ['Pay?', 'Hours?'])),
  );
  expect(statuses.sort()).toEqual([200, 409]);
});

test('repeating an edit is not a conflict', async () => {
  await replaceQuestions('en', ['Tips?'], ['Pay?', 'Hours?']);
  expect(await replaceQuestions('en', ['Tips?'], ['Pay?', 'Hours?'])).toBe(200);
});
