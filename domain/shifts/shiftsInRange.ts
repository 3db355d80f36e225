/** The shifts dated `from` to `to`, both included. */
export function listShiftsInRange<Shift extends { date: string }>(
  shifts: readonly Shift[],
  from: string,
  to: string,
): Shift[] {
  return shifts.filter(({ date }) => from <= date && date <= to);
}
