import { Circle, Path } from 'react-native-svg';
import { getSlotCenter } from '~/features/charts/slots';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import { createTrendPath } from './markPaths';
import type { PlotScales } from './plotScales';

const STROKE_WIDTH_DP = 2.5;
const END_RADIUS_DP = 4.5;

interface TrendLineProps {
  /** One value for each slot. The line has a gap at each null. */
  values: readonly (number | null)[];
  color: ColorRole;
  scales: PlotScales;
}

/** A smooth line with a dot on its latest value. */
export function TrendLine({ values, color, scales }: TrendLineProps) {
  const colors = useColors();
  const lastPoint = values
    .flatMap((y, index) => (y === null ? [] : { x: getSlotCenter(index), y }))
    .at(-1);

  return (
    <>
      <Path
        d={createTrendPath(values, scales)}
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH_DP}
        strokeLinecap="round"
        fill="none"
      />
      {lastPoint && (
        <Circle
          cx={scales.x(lastPoint.x)}
          cy={scales.y(lastPoint.y)}
          r={END_RADIUS_DP}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}
