import { Path } from 'react-native-svg';
import type { Range } from '~/domain/range';
import { useColors } from '~/hooks/useColors';
import { createGapsPath } from './markPaths';
import type { PlotScales } from './plotScales';

const OPACITY = 0.7;

interface GapBandsProps {
  gaps: readonly Range[];
  scales: PlotScales;
}

/** Muted bands over the time that was not monitored. */
export function GapBands({ gaps, scales }: GapBandsProps) {
  const colors = useColors();
  return <Path d={createGapsPath(gaps, scales)} fill={colors.surfaceMuted} fillOpacity={OPACITY} />;
}
