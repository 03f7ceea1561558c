import { scaleLinear, scaleSymlog, type ScaleContinuousNumeric } from 'd3-scale';
import type { ChartView } from '~/features/charts/model';

/** Keeps a mark at the end of an axis inside the drawing. */
export const PLOT_INSET_DP = 5;

/** Converts the values of a chart to dp from the top left corner of its plot. */
export interface PlotScales {
  x: ScaleContinuousNumeric<number, number>;
  y: ScaleContinuousNumeric<number, number>;
  width: number;
  height: number;
}

export function createPlotScales(
  { slotCount, valueAxis }: ChartView,
  width: number,
  height: number,
): PlotScales {
  const { range, symlogConstant } = valueAxis;
  const valueScale: PlotScales['y'] =
    symlogConstant === undefined ? scaleLinear() : scaleSymlog().constant(symlogConstant);
  return {
    x: scaleLinear([0, slotCount], [PLOT_INSET_DP, width - PLOT_INSET_DP]),
    y: valueScale
      .domain([range.min, range.max])
      .range([height - PLOT_INSET_DP, PLOT_INSET_DP])
      .clamp(true),
    width,
    height,
  };
}
