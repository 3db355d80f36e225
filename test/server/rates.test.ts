import { rateEndpoints, staffRateEndpoints } from '@/domain/api/rates';
import { findMinimumWage } from '@/domain/rateTables/lookup';
import starterRateTables from '@/server/starter/rate-tables.json';
import { setUpTestServer, type TestUser } from './support/testServer';

const server = setUpTestServer();
let staff: TestUser;

beforeAll(async () => {
  staff = await server.signInAsStaff();
});

const buildTable = (overrides) => ({ ...starterRateTables[0], ...overrides });
const createTable = (overrides) =>
  staff.sendRequest(staffRateEndpoints.create, { body: buildTable(overrides) });

test("a new table changes a teen's minimum from its date, and not before", async () => {
  const teen = await server.signIn();
  await createTable({ validFrom: '2026-01-01', youthMinWageByAge: [{ age: 13, hourly: 40 }] });
  const tables = await teen.sendRequest(rateEndpoints.list);
  expect(findMinimumWage(tables, '2009-06-01', '2025-12-31')).toBe(27.09);
  expect(findMinimumWage(tables, '2009-06-01', '2026-01-01')).toBe(40);
});

test('tables are listed oldest first', async () => {
  const oldest = await createTable({ validFrom: '2001-04-01' });
  expect((await staff.sendRequest(rateEndpoints.list))[0]).toEqual(oldest);
});

test('a second table with the same validFrom is refused', async () => {
  expect(await staff.getFailure(staffRateEndpoints.create, { body: starterRateTables[0] })).toBe(
    '409 duplicate',
  );
});

test('an edit is stored with the next version', async () => {
  const table = await createTable({ validFrom: '2098-04-01' });
  const input = { params: { id: table.id }, body: { ...table, confirmedOn: '2026-04-02' } };
  await staff.sendRequest(staffRateEndpoints.update, input);
  expect(await staff.sendRequest(rateEndpoints.list)).toContainEqual({ ...input.body, version: 2 });
});

test('an edit of a stale version is refused', async () => {
  const table = await createTable({ validFrom: '2098-05-01' });
  const input = { params: { id: table.id }, body: table };
  await staff.sendRequest(staffRateEndpoints.update, input);
  expect(await staff.getFailure(staffRateEndpoints.update, input)).toBe('409 version_conflict');
});

test('a future table can be deleted', async () => {
  const table = await createTable({ validFrom: '2099-04-01' });
  await staff.sendRequest(staffRateEndpoints.delete, { params: { id: table.id } });
  expect(await staff.sendRequest(rateEndpoints.list)).not.toContainEqual(table);
});

test('a table that has been in force cannot be deleted', async () => {
  const [{ id }] = await staff.sendRequest(rateEndpoints.list);
  expect(await staff.getFailure(staffRateEndpoints.delete, { params: { id } })).toBe(
    '400 invalid_request',
  );
});
