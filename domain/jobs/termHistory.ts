import { addDays } from '../calendar';
import { getTerms, type Terms } from '../pay/terms';
import type { TermChange, WorkplaceContent } from '../records/workplace';

/** A job's starting terms and the dated changes to them. */
export type TermHistory = Pick<WorkplaceContent, 'hourlyWage' | 'travelPerDay' | 'termChanges'>;

const TERM_FIELDS = ['hourlyWage', 'travelPerDay'] as const;
/** Sorts before every date, so that the starting terms can be handled as the first period. */
const BEFORE_ALL_DATES = '';

export function listEditedFields(current: Terms, edited: Terms): (keyof Terms)[] {
  return TERM_FIELDS.filter((field) => edited[field] !== current[field]);
}

/** The starting terms and each change in date order, with a period that starts on `splitDate`. */
function listPeriods(history: TermHistory, splitDate: string): TermChange[] {
  const dates = [BEFORE_ALL_DATES, splitDate, ...history.termChanges.map(({ from }) => from)];
  return [...new Set(dates)].sort().map((from) => ({ from, ...getTerms(history, from) }));
}

/** The index range, end excluded, of the adjacent periods with the same `field` as `index`. */
function findEqualRange(
  periods: readonly TermChange[],
  index: number,
  field: keyof Terms,
): { startIndex: number; endIndex: number } {
  const isEqual = periods.map((period) => period[field] === periods[index][field]);
  return {
    startIndex: isEqual.lastIndexOf(false, index) + 1,
    endIndex: [...isEqual, false].indexOf(false, index),
  };
}

/**
 * Applies each field of `edited` that differs from the terms of `today`. With a `changeDate`, the
 * value holds from that date up to the field's next change. With null it is a correction, which
 * replaces today's value for as long as that value has held.
 */
export function editTermHistory(
  history: TermHistory,
  edited: Terms,
  { today, changeDate }: { today: string; changeDate: string | null },
): TermHistory {
  const date = changeDate ?? today;
  const periods = listPeriods(history, date);
  const index = periods.findIndex(({ from }) => from === date);

  for (const field of listEditedFields(getTerms(history, today), edited)) {
    const { startIndex, endIndex } = findEqualRange(periods, index, field);
    for (const period of periods.slice(changeDate ? index : startIndex, endIndex)) {
      period[field] = edited[field];
    }
  }

  const [{ hourlyWage, travelPerDay }, ...changes] = periods;
  const termChanges = changes.filter(
    (change, previousIndex) => listEditedFields(periods[previousIndex], change).length > 0,
  );
  return { hourlyWage, travelPerDay, termChanges };
}

/** Reverts the change dated `changeDate`, also in later changes that only repeat its values. */
export function removeTermChange(history: TermHistory, changeDate: string): TermHistory {
  const previousTerms = getTerms(history, addDays(changeDate, -1));
  return editTermHistory(history, previousTerms, { today: changeDate, changeDate });
}
