import fc from 'fast-check';
import type { SyncedRecord } from '@/domain/records/recordKinds';
import { selectPendingChanges } from '@/store/sync/syncSelectors';
import { historyArbitrary, SERVER_COUNT } from './history/historySteps';
import { runHistory } from './history/runHistory';
import { indexPhoneRows } from './history/versionLog';
import { startTestBackend, type TestBackend } from './support/testBackend';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 50);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 5000;

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend(SERVER_COUNT);
});
afterAll(() => backend.close());

function getStamp(row: SyncedRecord) {
  return `${row.updatedAt} ${row.writeId}`;
}

/** Leaves out the fields that correcting a fast clock changes. */
function getContent(row: SyncedRecord) {
  return { ...row, updatedAt: null, writeId: null, createdAt: null };
}

test(
  `three phones and two servers converge and lose no saved record in ${HISTORY_COUNT} histories`,
  () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async ({ initialSkewsMs, steps }) => {
        const { phones, serverRows, latestVersions } = await runHistory(
          backend,
          initialSkewsMs,
          steps,
        );

        // The server has each saved record, in the newest version that no user replaced.
        expect(Object.keys(serverRows).sort()).toEqual(Object.keys(latestVersions).sort());
        for (const [id, versions] of Object.entries(latestVersions)) {
          const winner = versions.reduce((newest, version) =>
            getStamp(version.stampedRow) > getStamp(newest.stampedRow) ? version : newest,
          );
          expect(getStamp(serverRows[id])).toBe(getStamp(winner.stampedRow));
          expect(getContent(serverRows[id])).toEqual(getContent(winner.savedRow));
        }

        const liveShiftIds = Object.values(serverRows).flatMap((row) =>
          'start' in row ? row.id : [],
        );
        for (const phone of phones) {
          expect(indexPhoneRows(phone)).toEqual(serverRows);
          expect(phone.select(selectPendingChanges)).toEqual([]);
          expect(new Set(phone.listShifts().map(({ id }) => id))).toEqual(new Set(liveShiftIds));
          expect(phone.reportedErrors).toEqual([]);
        }
      }),
      { numRuns: HISTORY_COUNT, seed: SEED },
    ),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
