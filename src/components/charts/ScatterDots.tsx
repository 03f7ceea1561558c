import { scaleLog } from 'd3-scale';
import { Path } from 'react-native-svg';
import type { Point } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import { createDotPaths } from './dotPaths';
import type { PlotScales } from './plotScales';

/** Dots become smaller and lighter as their number grows, so that a line over them stays clear. */
const POINT_COUNT_DOMAIN = [1, 20, 1000];
const getDiameterDp = scaleLog(POINT_COUNT_DOMAIN, [9, 7, 3]).clamp(true);
const getOpacity = scaleLog(POINT_COUNT_DOMAIN, [1, 0.5, 0.3]).clamp(true);

interface ScatterDotsProps {
  points: readonly Point[];
  color: ColorRole;
  scales: PlotScales;
}

export function ScatterDots({ points, color, scales }: ScatterDotsProps) {
  const colors = useColors();
  const diameter = getDiameterDp(points.length);
  const positions = points.map(({ x, y }) => ({ x: scales.x(x), y: scales.y(y) }));
  return createDotPaths(positions, diameter).map((path, layerIndex) => (
    <Path
      key={layerIndex}
      d={path}
      stroke={colors[color]}
      strokeOpacity={getOpacity(points.length)}
      strokeWidth={diameter}
      strokeLinecap="round"
      fill="none"
    />
  ));
}
