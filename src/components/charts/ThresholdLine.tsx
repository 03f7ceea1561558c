import { curveStepAfter, line } from 'd3-shape';
import { Path } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { DASH_PATTERN } from './paths';
import type { PlotScales } from './plotScales';

interface ThresholdLineProps {
  /** One value for each slot. */
  thresholds: readonly number[];
  scales: PlotScales;
}

/** The dashed line of a limit or budget. It steps where the value changed. */
export function ThresholdLine({ thresholds, scales }: ThresholdLineProps) {
  const colors = useColors();
  const createPath = line<number>()
    .x((_, index) => scales.x(index))
    .y((threshold) => scales.y(threshold))
    .curve(curveStepAfter);
  // The last value is repeated so that the line reaches the end of the last slot.
  const path = createPath([...thresholds, ...thresholds.slice(-1)]) ?? '';
  return <Path d={path} stroke={colors.textMuted} strokeDasharray={DASH_PATTERN} fill="none" />;
}
