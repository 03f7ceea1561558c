import { ticks } from 'd3-array';
import type { Range } from '~/domain/range';
import type { ValueAxisView } from './model';

const TARGET_TICK_COUNT = 4;

/** The part of the axis that one label needs at the largest text size. */
const LABEL_HEIGHT_FRACTION = 0.14;

/** Returns `threshold` and the round values of `range` whose labels stay clear of its label. */
export function createValueTicks(range: Range, threshold: number): ValueAxisView['ticks'] {
  const minDistance = (range.max - range.min) * LABEL_HEIGHT_FRACTION;
  const roundTicks = ticks(range.min, range.max, TARGET_TICK_COUNT)
    .filter((value) => Math.abs(value - threshold) >= minDistance)
    .map((value) => ({ value, label: String(value) }));
  return [...roundTicks, { value: threshold, label: String(threshold), isThreshold: true }];
}
