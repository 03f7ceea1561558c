import { Path } from 'react-native-svg';
import type { ValueAxisView } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import { createGridPath } from './markPaths';
import type { PlotScales } from './plotScales';

interface GridLinesProps {
  ticks: ValueAxisView['ticks'];
  scales: PlotScales;
}

export function GridLines({ ticks, scales }: GridLinesProps) {
  const colors = useColors();
  return <Path d={createGridPath(ticks, scales)} stroke={colors.border} fill="none" />;
}
