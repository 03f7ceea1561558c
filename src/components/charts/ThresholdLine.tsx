import { Path } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { createThresholdPath } from './markPaths';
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
  const path = createThresholdPath(thresholds, scales);
  return <Path d={path} stroke={colors.textMuted} strokeDasharray={DASH_PATTERN} fill="none" />;
}
