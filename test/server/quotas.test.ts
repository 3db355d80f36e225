import { syncEndpoint, writeEndpoints } from '@/domain/api/sync';
import { LIMITS } from '@/domain/limits';
import {
  buildEdit,
  buildShift,
  buildWorkplace,
  createWorkplace,
  writeRecords,
} from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let teen: TestUser;

async function getRefusals(kind, ...items: unknown[]) {
  return (await writeRecords(teen, kind, items)).map((result) => result.refused);
}

describe('request limits', () => {
  test.each([
    ['too many items', Array(LIMITS.itemsPerWrite + 1).fill({}), '400 invalid_request'],
    ['too many bytes', ['x'.repeat(LIMITS.requestBytes)], '413 payload_too_large'],
  ])('%s are refused', async (_title, items, expected) => {
    teen = await server.signIn();
    expect(await teen.getFailure(writeEndpoints.shifts, { body: { items } })).toBe(expected);
  });
});

describe('at the live record limit', () => {
  let workplaces;

  beforeEach(async () => {
    teen = await server.signIn();
    workplaces = Array.from({ length: LIMITS.liveRecordsPerUser.workplaces }, () =>
      buildWorkplace(),
    );
    await writeRecords(teen, 'workplaces', workplaces);
  });

  test('a new record is refused and an edit is accepted', async () => {
    expect(await getRefusals('workplaces', buildWorkplace(), buildEdit(workplaces[0]))).toEqual([
      'quota',
      undefined,
    ]);
  });

  test('a delete frees quota for exactly one of several parallel writes', async () => {
    await writeRecords(teen, 'workplaces', [buildEdit(workplaces[0], { deleted: true })]);
    const refusals = await Promise.all(
      Array.from({ length: 5 }, () => getRefusals('workplaces', buildWorkplace())),
    );
    expect(refusals.flat().sort()).toEqual(['quota', 'quota', 'quota', 'quota', undefined]);
  });
});

describe('at the byte limit', () => {
  const note = 'ש'.repeat(LIMITS.noteLength);
  let workplace;
  let stored;

  beforeAll(async () => {
    teen = await server.signIn();
    workplace = await createWorkplace(teen);
    const buildBatch = (overrides) =>
      Array.from({ length: LIMITS.itemsPerWrite }, () => buildShift(workplace.id, overrides));
    let refusals = [];
    while (!refusals.includes('quota')) {
      refusals = await getRefusals('shifts', ...buildBatch({ note }));
    }
    await writeRecords(teen, 'shifts', buildBatch({ deleted: true }));
    stored = await teen.sendRequest(syncEndpoint);
  });

  test('the stored records, tombstones included, fill the limit without exceeding it', () => {
    const serialized = [...stored.workplaces, ...stored.shifts].map((record) =>
      JSON.stringify(record),
    );
    const freeBytes = LIMITS.recordBytesPerUser - Buffer.byteLength(serialized.join(''));
    expect(freeBytes).toBeGreaterThanOrEqual(0);
    expect(freeBytes).toBeLessThan(200);
  });

  test('the delete of a record that was never stored is acknowledged', async () => {
    const { id, writeId, updatedAt } = buildShift(workplace.id);
    const tombstone = { id, writeId, updatedAt, deleted: true };
    expect(await writeRecords(teen, 'shifts', [tombstone])).toEqual([{ id, row: tombstone }]);
  });

  test('deleting a shift frees quota for a smaller one', async () => {
    const shift = buildShift(workplace.id);
    const deletion = buildEdit(
      stored.shifts.find((record) => !record.deleted),
      { deleted: true },
    );
    expect(await getRefusals('shifts', shift)).toEqual(['quota']);
    expect(await getRefusals('shifts', deletion, shift)).toEqual([undefined, undefined]);
  });
});
