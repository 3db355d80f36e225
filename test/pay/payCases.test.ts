import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { payCaseSchema } from '@/dev/payCases/payCaseSchema';
import { runPayCase } from '@/dev/payCases/runPayCase';
import payCases from '../fixtures/pay-cases.json';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'pay-case-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runScript(fileContent, timeZone = 'UTC') {
  const path = join(temporaryDirectory, 'cases.json');
  writeFileSync(path, fileContent);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/scripts/payCase.ts', path], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

function serializeWithSecondCase(overrides) {
  return JSON.stringify([payCases[0], { ...payCases[0], ...overrides }]);
}

test.each(payCases)('$name', (payCase) => {
  expect(runPayCase(payCaseSchema.parse(payCase))).toEqual(payCase.expect);
});

test.each(['Asia/Jerusalem', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'the script prints every expected result with TZ=%s',
  (timeZone) => {
    const { stdout } = runScript(JSON.stringify(payCases), timeZone);
    expect(JSON.parse(stdout)).toEqual(payCases.map((payCase) => payCase.expect));
  },
);

test('the script reads a file with a byte order mark', () => {
  const { stdout } = runScript(`\uFEFF${JSON.stringify([payCases[0]])}`);
  expect(JSON.parse(stdout)).toEqual([payCases[0].expect]);
});

test.each([
  ['JSON', '[{'],
  ['expected a JSON array of cases', '{}'],
  ['case 2: birthDate', serializeWithSecondCase({ birthDate: '10/05/2009' })],
  [
    'case 2: shifts[0].end: shiftTooLong',
    serializeWithSecondCase({ shifts: [['2026-06-01', '06:00', '23:00', 0]] }),
  ],
  ['case 2: rates: Unrecognized key', serializeWithSecondCase({ rates: { nightPercent: 25 } })],
  ['case 2: expected exactly one of', serializeWithSecondCase({ payslip: undefined })],
  [
    'case 2: settlement.endDate: expected 2026-06-01 to 2027-01-07',
    serializeWithSecondCase({
      payslip: undefined,
      settlement: { endDate: '2026-05-31', reason: 'fired', noticeGiven: true },
    }),
  ],
])('the script rejects a bad file with "%s"', (expectedMessage, fileContent) => {
  expect(runScript(fileContent)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
