import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { adEndpoints } from '@/domain/api/ads';
import { helpEndpoints } from '@/domain/api/help';
import { libraryEndpoints } from '@/domain/api/library';
import { meEndpoints } from '@/domain/api/me';
import { questionEndpoints } from '@/domain/api/questions';
import { rateEndpoints } from '@/domain/api/rates';
import { syncEndpoint } from '@/domain/api/sync';
import { migrateDatabase } from '@/server/db/migrateDatabase';
import { STARTER_ARTICLES } from '@/server/starter/articles';
import { STARTER_QUESTIONS } from '@/server/starter/questions';
import starterRateTables from '@/server/starter/rate-tables.json';
import { createTestDatabase, runQuery, type TestDatabase } from '@/test/support/testDatabase';
import { type ApiCaller, createApiCaller } from './support/apiCaller';
import { buildShift, writeRecords } from './support/builders';
import { startTestServer, type TestServer } from './support/testServer';

let database: TestDatabase;
let server: TestServer;
let teen: ApiCaller;

async function tearDown() {
  await server?.close();
  await database.drop();
}

describe('a new database that three instances migrate at once', () => {
  beforeAll(async () => {
    database = await createTestDatabase();
    await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
    server = await startTestServer(database.url);
    teen = await server.signIn();
  });
  afterAll(tearDown);

  test('has the starter rate tables', async () => {
    expect(await teen.sendRequest(rateEndpoints.list)).toMatchObject(starterRateTables);
  });

  test('has the starter questions, in order', async () => {
    const questions = await teen.sendRequest(questionEndpoints.list);
    expect(questions.map((question) => question.text)).toEqual([
      ...STARTER_QUESTIONS.en,
      ...STARTER_QUESTIONS.he,
    ]);
  });

  test('has the starter articles, unchanged by the HTML allowlist', async () => {
    const listBodies = (articles) => articles.map((article) => article.body.trim()).sort();
    expect(listBodies(await teen.sendRequest(libraryEndpoints.list))).toEqual(
      listBodies(STARTER_ARTICLES),
    );
  });

  test('keeps edits and deletions of starter content at the next start', async () => {
    await server.runQuery(
      `delete from questions; delete from rate_tables; delete from articles where language = 'en'; update articles set title = 'Edited'`,
    );
    const before = await server.dumpRows();
    await server.startInstance();
    expect(await server.dumpRows()).toBe(before);
  });
});

// Never regenerate this fixture: it stands for databases that are already deployed.
describe('a database saved by release 1.0', () => {
  beforeAll(async () => {
    database = await createTestDatabase();
    await runQuery(
      database.url,
      await readFile(path.join(__dirname, '../fixtures/database-v1.sql'), 'utf8'),
    );
    server = await startTestServer(database.url);
    teen = createApiCaller(server.url, 'fixture-token');
  });
  afterAll(tearDown);

  test('keeps the account and its session', async () => {
    expect(await teen.sendRequest(meEndpoints.get)).toMatchObject({
      contact: 'dana@example.org',
      name: 'דנה',
      birthDate: '2009-06-01',
    });
  });

  test('keeps the records of every kind, and the revision', async () => {
    expect(await teen.sendRequest(syncEndpoint)).toMatchObject({
      rev: 6,
      workplaces: [{ employer: 'Cafe Gefen', hourlyWage: 32.5 }],
      shifts: expect.arrayContaining([
        expect.objectContaining({ start: '09:00', end: '13:00' }),
        expect.objectContaining({ deleted: true }),
      ]),
      leaves: [{ kind: 'sick' }],
      monthChecks: [{ actualPaid: 900 }],
      settlements: [{ reason: 'resigned' }],
    });
  });

  test.each([
    [
      'help request',
      helpEndpoints,
      { body: 'I was paid less.', replies: [expect.objectContaining({ by: 'Ruth' })] },
    ],
    ['ad', adEndpoints, { title: 'Barista', hourlyWage: 35.55 }],
    ['article', libraryEndpoints, { title: 'Tips' }],
    ['question', questionEndpoints, { text: 'What is the hourly wage?' }],
    ['rate table', rateEndpoints, { validFrom: '2025-07-01' }],
  ])('keeps the %s', async (_title, endpoints, expected) => {
    expect(await teen.sendRequest(endpoints.list)).toContainEqual(
      expect.objectContaining(expected),
    );
  });

  test('accepts a new shift', async () => {
    const { workplaces } = await teen.sendRequest(syncEndpoint);
    const shift = buildShift(workplaces[0].id);
    expect(await writeRecords(teen, 'shifts', [shift])).toMatchObject([{ row: shift }]);
  });
});
