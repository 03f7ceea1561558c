import { Path } from 'react-native-svg';
import type { Range } from '~/domain/range';
import { useColors } from '~/hooks/useColors';
import { createRectanglePath } from './paths';
import { PLOT_INSET_DP, type PlotScales } from './plotScales';

const RADIUS_DP = 4;
const OPACITY = 0.7;

interface GapBandsProps {
  gaps: readonly Range[];
  scales: PlotScales;
}

/** Muted bands over the time that was not monitored. */
export function GapBands({ gaps, scales }: GapBandsProps) {
  const colors = useColors();
  const height = scales.height - 2 * PLOT_INSET_DP;
  const paths = gaps.map(({ min, max }) => {
    const width = scales.x(max) - scales.x(min);
    return createRectanglePath({ x: scales.x(min), y: PLOT_INSET_DP, width, height }, RADIUS_DP);
  });
  return <Path d={paths.join('')} fill={colors.surfaceMuted} fillOpacity={OPACITY} />;
}
