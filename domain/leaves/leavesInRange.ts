/** The leaves with at least one day from `from` to `to`, both included. */
export function listLeavesInRange<Leave extends { from: string; to: string }>(
  leaves: readonly Leave[],
  from: string,
  to: string,
): Leave[] {
  return leaves.filter((leave) => leave.from <= to && from <= leave.to);
}
