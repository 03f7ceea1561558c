import { Path } from 'react-native-svg';
import type { ValueAxisView } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import type { PlotScales } from './plotScales';

interface GridLinesProps {
  ticks: ValueAxisView['ticks'];
  scales: PlotScales;
}

export function GridLines({ ticks, scales }: GridLinesProps) {
  const colors = useColors();
  const paths = ticks
    .filter((tick) => !tick.isThreshold)
    .map((tick) => `M0,${scales.y(tick.value)}H${scales.width}`);
  return <Path d={paths.join('')} stroke={colors.border} fill="none" />;
}
