import { Path } from 'react-native-svg';
import type { Point } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import { createScatterLayers } from './markPaths';
import type { PlotScales } from './plotScales';

interface ScatterDotsProps {
  points: readonly Point[];
  color: ColorRole;
  scales: PlotScales;
}

export function ScatterDots({ points, color, scales }: ScatterDotsProps) {
  const colors = useColors();
  const { paths, diameter, opacity } = createScatterLayers(points, scales);
  return paths.map((path, layerIndex) => (
    <Path
      key={layerIndex}
      d={path}
      stroke={colors[color]}
      strokeOpacity={opacity}
      strokeWidth={diameter}
      strokeLinecap="round"
      fill="none"
    />
  ));
}
