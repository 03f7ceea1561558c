import { clampToRange, type Range } from '~/domain/range';

export function getSlotCenter(index: number): number {
  return index + 0.5;
}

/** Returns the index of the slot that contains `x`, or of the nearest slot. */
export function getSlotIndex(x: number, slotCount: number): number {
  return clampToRange(Math.floor(x), { min: 0, max: slotCount - 1 });
}

/** Returns the `x` range of each run of slots that satisfy `isMatch`. */
export function findRuns<Slot>(slots: readonly Slot[], isMatch: (slot: Slot) => boolean): Range[] {
  const runs: Range[] = [];
  slots.forEach((slot, index) => {
    if (!isMatch(slot)) return;
    const lastRun = runs.at(-1);
    if (lastRun?.max === index) lastRun.max = index + 1;
    else runs.push({ min: index, max: index + 1 });
  });
  return runs;
}

/** Returns the `x` range of each run of null slots. */
export function findGaps(slots: readonly (object | null)[]): Range[] {
  return findRuns(slots, (slot) => slot === null);
}

/**
 * Returns a threshold for every slot. A null takes the next recorded threshold, or
 * `finalThreshold` when none follows, so the line steps only beside a monitored slot.
 */
export function fillThresholds(
  thresholds: readonly (number | null)[],
  finalThreshold: number,
): number[] {
  return thresholds.map(
    (_, index) => thresholds.slice(index).find((value) => value !== null) ?? finalThreshold,
  );
}
