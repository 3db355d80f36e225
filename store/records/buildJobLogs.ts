import { shallowEqual } from 'react-redux';
import { type JobLog, resolveWorkplaceStatus } from '@/domain/records/jobLog';
import type { Tombstone } from '@/domain/records/syncMetadata';
import type { StoredRecords } from './storedRecords';

interface ChildRecord {
  id: string;
  workplaceId: string;
  deleted: false;
}

/** Compares code units. `localeCompare` is many times slower on Hermes. */
function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** The live rows of each workplace, sorted. Ties sort by id, so every phone shows one order. */
function groupByWorkplace<Row extends ChildRecord>(
  rows: (Row | Tombstone)[],
  compareRows: (first: Row, second: Row) => number = () => 0,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    if (!row.deleted) {
      const group = groups.get(row.workplaceId) ?? [];
      group.push(row);
      groups.set(row.workplaceId, group);
    }
  }
  for (const group of groups.values()) {
    group.sort(
      (first, second) => compareRows(first, second) || compareStrings(first.id, second.id),
    );
  }
  return groups;
}

/** Returns `previous` when it has the same items as `items`. */
function reuseArray<Item>(previous: Item[] | undefined, items: Item[] = []): Item[] {
  const isUnchanged =
    previous?.length === items.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

/** Builds the visible jobs. Whatever is unchanged keeps its identity from `previousLogs`. */
export function buildJobLogs(
  { rows, runningClocks }: StoredRecords,
  previousLogs: JobLog[],
): JobLog[] {
  const shifts = groupByWorkplace(
    rows.shifts,
    (first, second) =>
      compareStrings(first.date, second.date) || compareStrings(first.start, second.start),
  );
  const leaves = groupByWorkplace(rows.leaves, (first, second) =>
    compareStrings(first.from, second.from),
  );
  const monthChecks = groupByWorkplace(rows.monthChecks, (first, second) =>
    compareStrings(first.month, second.month),
  );
  const settlements = groupByWorkplace(rows.settlements);

  const logs = rows.workplaces
    // A job that one phone removed stays visible while another phone's hours depend on it.
    .filter(
      ({ id, deleted }) =>
        !deleted ||
        id in runningClocks ||
        [shifts, leaves, monthChecks, settlements].some((groups) => groups.has(id)),
    )
    .map((row): JobLog => {
      const previous = previousLogs.find((log) => log.workplace.id === row.id);
      const settlement = settlements.get(row.id)?.[0] ?? null;
      const isSameWorkplace =
        previous?.workplace.writeId === row.writeId && previous.settlement === settlement;
      const log = {
        workplace: isSameWorkplace
          ? previous.workplace
          : resolveWorkplaceStatus({ ...row, deleted: false }, settlement),
        shifts: reuseArray(previous?.shifts, shifts.get(row.id)),
        leaves: reuseArray(previous?.leaves, leaves.get(row.id)),
        monthChecks: reuseArray(previous?.monthChecks, monthChecks.get(row.id)),
        settlement,
      };
      return previous && shallowEqual(previous, log) ? previous : log;
    })
    .sort(
      ({ workplace: first }, { workplace: second }) =>
        compareStrings(second.startDate, first.startDate) || compareStrings(first.id, second.id),
    );
  return reuseArray(previousLogs, logs);
}
