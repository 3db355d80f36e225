import { addDays, getAge, getBirthday } from '../calendar';
import { getTerms } from '../pay/terms';
import { findMinimumWage, findRateTable } from '../rateTables/lookup';
import type { Workplace } from '../records/workplace';
import { listShiftsInRange } from '../shifts/shiftsInRange';
import { findAgeLimits } from './ageLimits';
import type { AlertInput, JobAlert, JobFinding } from './rightsAlert';

/** How far ahead a rise of the minimum is announced. Without a bound it would show all year. */
const MINIMUM_NOTICE_DAYS = 90;

/** Checks today, then each coming date on which the minimum changes: a birthday or a new table. */
function checkWage(
  { birthDate, rateTables }: AlertInput,
  workplace: Workplace,
  today: string,
): JobFinding | undefined {
  const nextBirthday = getBirthday(birthDate, getAge(birthDate, today) + 1);
  const lastDate = addDays(today, MINIMUM_NOTICE_DAYS);
  const changeDates = [nextBirthday, ...rateTables.map((table) => table.validFrom)]
    .filter((date) => today < date && date <= lastDate)
    .sort();

  for (const date of [today, ...changeDates]) {
    const { hourlyWage } = getTerms(workplace, date);
    const minimumWage = findMinimumWage(rateTables, birthDate, date);
    if (minimumWage !== undefined && hourlyWage < minimumWage) {
      return date === today
        ? { kind: 'belowMinimum', hourlyWage, minimumWage }
        : { kind: 'minimumRising', hourlyWage, minimumWage, from: date };
    }
  }
  return undefined;
}

/** Rate tables have no school calendar, so this is a notice on the job and not on its shifts. */
function checkSchoolHolidays(
  { birthDate, rateTables }: AlertInput,
  shiftDate: string,
): JobFinding | undefined {
  const age = getAge(birthDate, shiftDate);
  const table = findRateTable(rateTables, shiftDate);
  const eligibility = table && findAgeLimits(table, age)?.eligibility;
  return eligibility === 'schoolHolidaysOnly' ? { kind: eligibility, age } : undefined;
}

/** The wage alerts of active jobs, and the age notice of jobs with a shift since `from`. */
export function listJobAlerts(input: AlertInput, from: string, today: string): JobAlert[] {
  return input.logs.flatMap(({ workplace, shifts }) => {
    const lastShift = listShiftsInRange(shifts, from, today).at(-1);
    const findings = [
      workplace.status === 'active' ? checkWage(input, workplace, today) : undefined,
      lastShift && checkSchoolHolidays(input, lastShift.date),
    ];
    return findings.flatMap((finding) => (finding ? { ...finding, workplace } : []));
  });
}
