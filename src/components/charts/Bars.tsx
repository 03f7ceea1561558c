import { Path } from 'react-native-svg';
import type { Bar } from '~/features/charts/model';
import { getSlotCenter } from '~/features/charts/slots';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import { createRectanglePath } from './paths';
import type { PlotScales } from './plotScales';

const SLOT_FILL_FRACTION = 0.7;
const RADIUS_DP = 3;
/** Keeps a bar visible when its `min` equals its `max`. */
const MIN_HEIGHT_DP = 2;

interface BarsProps {
  bars: readonly Bar[];
  color: ColorRole;
  scales: PlotScales;
}

export function Bars({ bars, color, scales }: BarsProps) {
  const colors = useColors();
  const width = (scales.x(1) - scales.x(0)) * SLOT_FILL_FRACTION;
  const paths = bars.map(({ index, min, max }) => {
    const height = Math.max(MIN_HEIGHT_DP, scales.y(min) - scales.y(max));
    const x = scales.x(getSlotCenter(index)) - width / 2;
    return createRectanglePath({ x, y: scales.y(min) - height, width, height }, RADIUS_DP);
  });
  return <Path d={paths.join('')} fill={colors[color]} />;
}
