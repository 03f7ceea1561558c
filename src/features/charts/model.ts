import type { Range } from '~/domain/range';
import type { ColorRole } from '~/theme/colors';

/**
 * A chart divides time into equal slots: the buckets of a day, or the days of a period. `x` counts
 * slots, so slot 3 runs from 3 to 4. `y` is in the unit of the value axis.
 */
export interface Point {
  x: number;
  y: number;
}

/** A bar from `min` to `max` in the slot at `index`. */
export interface Bar extends Range {
  index: number;
}

export interface ValueAxisView {
  range: Range;
  ticks: readonly { value: number; label: string; isThreshold?: boolean }[];
  /** Omitted when each tick label includes its unit. */
  unit?: string;
  /** Makes the scale logarithmic for values well above this one. It is linear when omitted. */
  symlogConstant?: number;
}

export type MarkerShape = 'circle' | 'triangle' | 'diamond' | 'square' | 'dash';

export interface LegendEntry {
  label: string;
  symbol: MarkerShape | 'line' | 'dashedLine';
  color: ColorRole;
}

/** What every chart shows around its marks. */
export interface ChartView {
  slotCount: number;
  valueAxis: ValueAxisView;
  /** The `x` ranges that were not monitored. */
  gaps: readonly Range[];
  legend: readonly LegendEntry[];
  /** A label inside the plot. The point is its bottom left corner. */
  plotLabel?: Point & { text: string };
  spokenSummary: string;
}

/** What a chart says about a touched position. */
export interface Readout {
  x: number;
  /** Set when the readout describes one point rather than a whole slot. */
  y?: number;
  value: string;
  details: readonly string[];
}
