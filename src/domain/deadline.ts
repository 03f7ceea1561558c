/** Returns the earliest of `deadlines`, or null when none is set. */
export function getEarliestDeadline(deadlines: readonly (number | null)[]): number | null {
  let earliest: number | null = null;
  for (const deadline of deadlines) {
    if (deadline !== null && (earliest === null || deadline < earliest)) earliest = deadline;
  }
  return earliest;
}
