import { Path } from 'react-native-svg';
import type { Bar } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import { createBarsPath } from './markPaths';
import type { PlotScales } from './plotScales';

interface BarsProps {
  bars: readonly Bar[];
  color: ColorRole;
  scales: PlotScales;
}

export function Bars({ bars, color, scales }: BarsProps) {
  const colors = useColors();
  return <Path d={createBarsPath(bars, scales)} fill={colors[color]} />;
}
