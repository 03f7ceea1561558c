import { scaleLog } from 'd3-scale';
import { curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import { clampToRange, type Range } from '~/domain/range';
import type { Bar, MarkerShape, Point, ValueAxisView } from '~/features/charts/model';
import { getSlotCenter } from '~/features/charts/slots';
import { createDotPaths } from './dotPaths';
import { createMarkerPath, createRectanglePath } from './paths';
import { PLOT_INSET_DP, type PlotScales } from './plotScales';

// The SVG path data of each kind of mark, for the screen and for the printed summary.

const SLOT_FILL_FRACTION = 0.7;
const BAR_RADIUS_DP = 3;
/** Keeps a bar visible when its `min` equals its `max`. */
const MIN_BAR_HEIGHT_DP = 2;
const GAP_RADIUS_DP = 4;
const MIN_MARKER_SIZE_DP = 6;
export const MARKER_ROW_HEIGHT_DP = 10;

/** Dots become smaller and lighter as their number grows, so that a line over them stays clear. */
const POINT_COUNT_DOMAIN = [1, 20, 1000];
const getDotDiameterDp = scaleLog(POINT_COUNT_DOMAIN, [9, 7, 3]).clamp(true);
const getDotOpacity = scaleLog(POINT_COUNT_DOMAIN, [1, 0.5, 0.3]).clamp(true);

const getSlotWidth = (scales: PlotScales) => scales.x(1) - scales.x(0);

export function createBarsPath(bars: readonly Bar[], scales: PlotScales): string {
  const width = getSlotWidth(scales) * SLOT_FILL_FRACTION;
  const paths = bars.map(({ index, min, max }) => {
    const height = Math.max(MIN_BAR_HEIGHT_DP, scales.y(min) - scales.y(max));
    const x = scales.x(getSlotCenter(index)) - width / 2;
    return createRectanglePath({ x, y: scales.y(min) - height, width, height }, BAR_RADIUS_DP);
  });
  return paths.join('');
}

export function createGapsPath(gaps: readonly Range[], scales: PlotScales): string {
  const height = scales.height - 2 * PLOT_INSET_DP;
  const paths = gaps.map(({ min, max }) => {
    const width = scales.x(max) - scales.x(min);
    return createRectanglePath(
      { x: scales.x(min), y: PLOT_INSET_DP, width, height },
      GAP_RADIUS_DP,
    );
  });
  return paths.join('');
}

export function createGridPath(ticks: ValueAxisView['ticks'], scales: PlotScales): string {
  return ticks
    .filter((tick) => !tick.isThreshold)
    .map((tick) => `M0,${scales.y(tick.value)}H${scales.width}`)
    .join('');
}

export function createThresholdPath(thresholds: readonly number[], scales: PlotScales): string {
  const createPath = line<number>()
    .x((_, index) => scales.x(index))
    .y((threshold) => scales.y(threshold))
    .curve(curveStepAfter);
  // The last value is repeated so that the line reaches the end of the last slot.
  return createPath([...thresholds, ...thresholds.slice(-1)]) ?? '';
}

export function createTrendPath(values: readonly (number | null)[], scales: PlotScales): string {
  const createPath = line<number | null>()
    .x((_, index) => scales.x(getSlotCenter(index)))
    .y((value) => scales.y(value ?? 0))
    .defined((value) => value !== null)
    .curve(curveMonotoneX);
  return createPath(values) ?? '';
}

/** Returns a marker for each of `slotIndexes`, in a row of `MARKER_ROW_HEIGHT_DP` under the plot. */
export function createMarkerRowPath(
  shape: MarkerShape,
  slotIndexes: readonly number[],
  scales: PlotScales,
): string {
  const size = clampToRange(getSlotWidth(scales), {
    min: MIN_MARKER_SIZE_DP,
    max: MARKER_ROW_HEIGHT_DP,
  });
  const y = scales.height + MARKER_ROW_HEIGHT_DP / 2;
  return slotIndexes
    .map((index) => createMarkerPath(shape, { x: scales.x(getSlotCenter(index)), y }, size))
    .join('');
}

/** Returns paths to be stroked with round caps, `diameter` wide. */
export function createScatterLayers(points: readonly Point[], scales: PlotScales) {
  const diameter = getDotDiameterDp(points.length);
  const positions = points.map(({ x, y }) => ({ x: scales.x(x), y: scales.y(y) }));
  return {
    paths: createDotPaths(positions, diameter),
    diameter,
    opacity: getDotOpacity(points.length),
  };
}
