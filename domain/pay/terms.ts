import type { RestWindow } from '../records/fields';
import type { RateTable } from '../records/rateTable';
import type { TermChange, WorkplaceContent } from '../records/workplace';

export type Terms = Pick<TermChange, 'hourlyWage' | 'travelPerDay'>;

/** The agreed wage and travel pay on `date`. `termChanges` may be in any order. */
export function getTerms(
  workplace: Terms & Pick<WorkplaceContent, 'termChanges'>,
  date: string,
): Terms {
  let latest: TermChange | undefined;
  for (const change of workplace.termChanges) {
    if (change.from <= date && (!latest || change.from >= latest.from)) {
      latest = change;
    }
  }
  const { hourlyWage, travelPerDay } = latest ?? workplace;
  return { hourlyWage, travelPerDay };
}

export function getRestWindow(
  workplace: Pick<WorkplaceContent, 'restWindow'>,
  table: RateTable,
): RestWindow {
  return workplace.restWindow ?? table.restWindow;
}
