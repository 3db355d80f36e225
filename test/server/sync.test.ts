import { randomUUID } from 'node:crypto';
import { syncEndpoint } from '@/domain/api/sync';
import { createApiCaller } from './support/apiCaller';
import {
  buildChild,
  buildEdit,
  buildShift,
  CHILD_KINDS,
  createWorkplace,
  writeRecords,
} from './support/builders';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let teen: TestUser;
let workplace;
let shift;

beforeEach(async () => {
  teen = await server.signIn();
  workplace = await createWorkplace(teen);
  shift = buildShift(workplace.id);
});

const writeShifts = (...items: unknown[]) => writeRecords(teen, 'shifts', items);
const readChanges = (since = 0) => teen.sendRequest(syncEndpoint, { query: { since } });
const getFutureTimestamp = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

describe('reading', () => {
  test.each(CHILD_KINDS)('%s are read back as written', async (kind) => {
    const record = buildChild(kind, workplace.id);
    await writeRecords(teen, kind, [record]);
    expect(await readChanges()).toMatchObject({ workplaces: [workplace], [kind]: [record] });
  });

  test('only rows past the revision are returned', async () => {
    const { rev } = await readChanges();
    await writeShifts(shift);
    expect(await readChanges(rev)).toMatchObject({ rev: rev + 1, workplaces: [], shifts: [shift] });
  });

  test('a cursor past the revision gets the real revision', async () => {
    expect(await readChanges(2 ** 40)).toMatchObject({ rev: 1, workplaces: [] });
  });

  test('a reader that follows its cursor misses none of the parallel writes on two instances', async () => {
    const callers = [teen, createApiCaller(await server.startInstance(), teen.token)];
    const shifts = Array.from({ length: 40 }, () => buildShift(workplace.id));
    const writes = Promise.all(
      shifts.map((item, index) => writeRecords(callers[index % 2], 'shifts', [item])),
    );
    const readIds = [];
    async function followCursor() {
      for (let cursor = 1; cursor <= shifts.length;) {
        const changes = await readChanges(cursor);
        readIds.push(...changes.shifts.map(({ id }) => id));
        cursor = changes.rev;
      }
    }
    await Promise.all([writes, followCursor()]);
    expect(readIds.sort()).toEqual(shifts.map(({ id }) => id).sort());
  });
});

describe('last write wins', () => {
  test('an older write is answered with the newer stored row', async () => {
    const edit = buildEdit(shift, { note: 'newer' });
    await writeShifts(edit);
    expect(await writeShifts(shift)).toEqual([
      { id: shift.id, row: expect.objectContaining(edit) },
    ]);
  });

  test.each(['ab', 'ba'])('the greater writeId breaks a tie, in order %s', async (order) => {
    for (const prefix of order) {
      await writeShifts({ ...shift, note: prefix, writeId: prefix + randomUUID().slice(1) });
    }
    expect((await readChanges()).shifts).toMatchObject([{ note: 'b' }]);
  });

  test('the newest of parallel edits wins', async () => {
    const edits = [shift];
    while (edits.length < 20) edits.unshift(buildEdit(edits[0]));
    await Promise.all(edits.map((edit) => writeShifts(edit)));
    expect((await readChanges()).shifts).toMatchObject([edits[0]]);
  });

  test('two versions in one batch are both answered with the newer', async () => {
    const edit = buildEdit(shift);
    expect(await writeShifts(shift, edit)).toMatchObject([{ row: edit }, { row: edit }]);
  });

  test('a repeated write raises no revision', async () => {
    await writeShifts(shift);
    await writeShifts(shift);
    expect((await readChanges()).rev).toBe(2);
  });

  test("an edit cannot change a shift's createdAt", async () => {
    await writeShifts(shift);
    await writeShifts(buildEdit(shift, { note: 'edited', createdAt: '2025-01-01T00:00:00.000Z' }));
    expect((await readChanges()).shifts).toMatchObject([
      { note: 'edited', createdAt: shift.createdAt },
    ]);
  });
});

describe('deleting', () => {
  test("a shift's tombstone has no content", async () => {
    await writeShifts(shift);
    const deletion = buildEdit(shift, { deleted: true });
    await writeShifts(deletion);
    const { id, updatedAt, writeId } = deletion;
    expect((await readChanges()).shifts).toEqual([{ id, updatedAt, writeId, deleted: true }]);
  });

  test('a tombstone that arrives before its record still wins', async () => {
    await writeShifts(buildEdit(shift, { deleted: true }));
    expect(await writeShifts(shift)).toMatchObject([{ row: { deleted: true } }]);
  });

  test('a deleted workplace keeps its content and accepts a shift', async () => {
    const deletion = buildEdit(workplace, { deleted: true });
    await writeRecords(teen, 'workplaces', [deletion]);
    await writeShifts(shift);
    expect(await readChanges()).toMatchObject({ workplaces: [deletion], shifts: [shift] });
  });
});

describe('refusals', () => {
  test('a refused item blocks no other', async () => {
    const results = await writeShifts(
      null,
      { id: 'not-a-uuid' },
      buildShift(workplace.id, { breakMin: 600 }),
      buildShift(randomUUID()),
      buildShift(workplace.id, { updatedAt: getFutureTimestamp(10) }),
      shift,
    );
    expect(results.map((result) => result.refused)).toEqual([
      'invalid',
      'invalid',
      'invalid',
      'parent_missing',
      'clock_ahead',
      undefined,
    ]);
    expect((await readChanges()).shifts).toMatchObject([shift]);
  });

  test('clock_ahead carries the stored row', async () => {
    await writeShifts(shift);
    const results = await writeShifts(buildEdit(shift, { updatedAt: getFutureTimestamp(10) }));
    expect(results).toMatchObject([{ refused: 'clock_ahead', row: shift }]);
  });

  test('a stamp four minutes ahead is stored unchanged', async () => {
    const item = { ...shift, updatedAt: getFutureTimestamp(4) };
    await writeShifts(item);
    expect((await readChanges()).shifts).toMatchObject([item]);
  });

  test('overlapping shifts of an ended job are accepted', async () => {
    await writeRecords(teen, 'settlements', [buildChild('settlements', workplace.id)]);
    await writeShifts(shift, buildShift(workplace.id));
    expect((await readChanges()).shifts).toHaveLength(2);
  });

  test('a NUL and half an emoji are removed from a note', async () => {
    await writeShifts({ ...shift, note: 'a\0b\ud83d 🍕' });
    expect((await readChanges()).shifts).toMatchObject([{ note: 'ab 🍕' }]);
  });
});

describe("another user's ids", () => {
  test('reveal nothing', async () => {
    await writeShifts(buildEdit(shift, { note: 'private' }));
    const otherTeen = await server.signIn();
    expect(await writeRecords(otherTeen, 'shifts', [shift, { id: shift.id }])).toEqual([
      { id: shift.id, refused: 'parent_missing' },
      { id: shift.id, refused: 'invalid' },
    ]);
  });

  test('change nothing', async () => {
    await writeShifts(shift);
    const before = await readChanges();
    const otherTeen = await server.signIn();
    await writeRecords(otherTeen, 'workplaces', [buildEdit(workplace, { employer: 'Changed' })]);
    await writeRecords(otherTeen, 'shifts', [buildEdit(shift, { deleted: true })]);
    expect(await readChanges()).toEqual({ ...before, serverTime: expect.any(String) });
  });
});
