import { addDays, getAge, getWeekStart } from '../calendar';
import type { LoggedShift } from '../pay/overlaps';
import { findRateTable } from '../rateTables/lookup';
import { findAgeLimits } from './ageLimits';
import type { AlertInput, ShiftAlert } from './rightsAlert';
import { listShiftFindings } from './shiftRules';
import { listWorkedShifts } from './workedShifts';

function listWeekAlerts(
  { logs, birthDate, rateTables }: AlertInput,
  weekStart: string,
): ShiftAlert[] {
  const weekShifts = listWorkedShifts(logs, weekStart, addDays(weekStart, 6));
  return weekShifts.flatMap((worked) => {
    const { workplace, shift } = worked;
    const age = getAge(birthDate, shift.date);
    const table = findRateTable(rateTables, shift.date);
    const ageLimits = table && findAgeLimits(table, age);
    if (!table || !ageLimits) {
      return [];
    }
    const dayShifts = weekShifts.filter((other) => other.shift.date === shift.date);
    const findings = listShiftFindings({ worked, age, table, ageLimits, dayShifts, weekShifts });
    return findings.map((finding) => ({ ...finding, workplace, shift }));
  });
}

/** The alerts on shifts dated `from` to `to`, by start. A date with no rate table has none. */
export function listShiftAlerts(input: AlertInput, from: string, to: string): ShiftAlert[] {
  const alerts: ShiftAlert[] = [];
  for (let weekStart = getWeekStart(from); weekStart <= to; weekStart = addDays(weekStart, 7)) {
    alerts.push(...listWeekAlerts(input, weekStart));
  }
  return alerts.filter(({ shift }) => from <= shift.date && shift.date <= to);
}

/** The alerts that `draft` would have once saved. It replaces a logged shift with the same id. */
export function listDraftAlerts(
  input: AlertInput,
  draft: LoggedShift & { workplaceId: string },
): ShiftAlert[] {
  const logs = input.logs.map((log) =>
    log.workplace.id === draft.workplaceId
      ? { ...log, shifts: [...log.shifts.filter(({ id }) => id !== draft.id), draft] }
      : log,
  );
  return listShiftAlerts({ ...input, logs }, draft.date, draft.date).filter(
    ({ shift }) => shift === draft,
  );
}
