import { libraryEndpoints, MAX_LIBRARY_BYTES, staffArticleEndpoints } from '@/domain/api/library';
import { LIMITS } from '@/domain/limits';
import { buildArticle } from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
const { create, update } = staffArticleEndpoints;
let staff: TestUser;

beforeAll(async () => {
  staff = await server.signInAsStaff();
});
beforeEach(() => server.runQuery('delete from articles'));

const createArticle = (overrides = {}) =>
  staff.sendRequest(create, { body: buildArticle(overrides) });
const getCreateFailure = (overrides) => staff.getFailure(create, { body: buildArticle(overrides) });

test.each([
  ['<p>a<script>alert(1)</script></p>', '<p>a</p>'],
  ['<p>a<img src="https://example.org/a.png" onerror="alert(1)"></p>', '<p>a</p>'],
  ['<style>p{}</style><p style="color:red" onclick="alert(1)">a</p>', '<p>a</p>'],
  ['<iframe src="https://example.org"></iframe><span>a</span>', 'a'],
  ['<a href="javascript:alert(1)">a</a>', '<a>a</a>'],
  ['<a href=" JaVa&#115;cript:alert(1)">a</a>', '<a>a</a>'],
  ['<a href="data:image/png;base64,AA">a</a>', '<a>a</a>'],
  ['<a href="http://example.org">a</a>', '<a>a</a>'],
  ['<a href="//example.org">a</a>', '<a>a</a>'],
])('creating and editing both reduce %s', async (body, expected) => {
  const article = await createArticle({ body });
  await staff.sendRequest(update, { params: { id: article.id }, body: { ...article, body } });
  expect(article.body).toBe(expected);
  expect(await staff.sendRequest(libraryEndpoints.list)).toMatchObject([
    { body: expected, version: 2 },
  ]);
});

test.each([
  '<h2>שכר</h2><ul><li><b>a</b> &amp; <i>b</i></li></ul>',
  '<p>At 16: {{minWage16}} an hour</p>',
  '<a href="https://example.org/a?b=1">a</a><a href="tel:*6354">b</a><a href="mailto:a@example.org">c</a>',
])('%s is stored unchanged', async (body) => {
  expect((await createArticle({ body })).body).toBe(body);
});

test('a body with only a script is refused', async () => {
  expect(await getCreateFailure({ body: '<script>alert(1)</script>' })).toBe('400 invalid_request');
});

test('the size limit counts bytes, not characters', async () => {
  expect(await getCreateFailure({ body: 'ש'.repeat(LIMITS.articleBytes / 2 + 1) })).toBe(
    '413 payload_too_large',
  );
});

test('an article that would take the library over its limit is refused and not stored', async () => {
  const body = 'x'.repeat(LIMITS.articleBytes);
  const fittingCount = MAX_LIBRARY_BYTES / LIMITS.articleBytes - 1;
  await Promise.all(Array.from({ length: fittingCount }, () => createArticle({ body })));
  expect(await getCreateFailure({ body })).toBe('409 quota');
  expect(await staff.sendRequest(libraryEndpoints.list)).toHaveLength(fittingCount);
});

test('a topic has one article in each language', async () => {
  await createArticle({ topic: 'tips', language: 'he' });
  await createArticle({ topic: 'tips', language: 'en' });
  expect(await getCreateFailure({ topic: 'tips', language: 'en' })).toBe('409 duplicate');
});

test('a stale version is refused', async () => {
  const article = await createArticle();
  const input = { params: { id: article.id }, body: article };
  await staff.sendRequest(update, input);
  expect(await staff.getFailure(update, input)).toBe('409 version_conflict');
});
