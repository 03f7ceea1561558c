import type { LogEntry } from './logEntries';

export type LogRow =
  | { type: 'entry'; key: string; entry: LogEntry }
  | { type: 'fold'; key: string; crossingCount: number; isExpanded: boolean }
  | { type: 'foldedEntry'; key: string; entry: LogEntry };

/** Puts adjacent brief crossings in one run, and every other entry in a run of its own. */
function splitIntoRuns(entries: readonly LogEntry[]): LogEntry[][] {
  const runs: LogEntry[][] = [];
  for (const entry of entries) {
    const run = runs.at(-1);
    if (entry.isBrief && run?.[0]?.isBrief) run.push(entry);
    else runs.push([entry]);
  }
  return runs;
}

/** Returns the rows of `entries`. Two or more adjacent brief crossings fold into one row. */
export function listLogRows(
  entries: readonly LogEntry[],
  expandedKeys: readonly string[],
): LogRow[] {
  return splitIntoRuns(entries).flatMap((run): LogRow[] => {
    const oldestEntry = run.at(-1);
    if (!oldestEntry) return [];
    if (run.length === 1) return [{ type: 'entry', key: oldestEntry.id, entry: oldestEntry }];

    // The oldest entry keys the fold, so that it stays expanded when a new crossing joins it.
    const key = `fold:${oldestEntry.id}`;
    const isExpanded = expandedKeys.includes(key);
    const foldedEntries = isExpanded ? run : [];
    return [
      { type: 'fold', key, crossingCount: run.length, isExpanded },
      ...foldedEntries.map((entry): LogRow => ({ type: 'foldedEntry', key: entry.id, entry })),
    ];
  });
}
