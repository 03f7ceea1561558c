import { curveMonotoneX, line } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';
import { getSlotCenter } from '~/features/charts/slots';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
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
  const points = values.map((value, index) => ({
    x: scales.x(getSlotCenter(index)),
    y: scales.y(value ?? 0),
    isDefined: value !== null,
  }));
  const lastPoint = points.filter((point) => point.isDefined).at(-1);
  const createPath = line<(typeof points)[number]>()
    .x((point) => point.x)
    .y((point) => point.y)
    .defined((point) => point.isDefined)
    .curve(curveMonotoneX);

  return (
    <>
      <Path
        d={createPath(points) ?? ''}
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH_DP}
        strokeLinecap="round"
        fill="none"
      />
      {lastPoint && (
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={END_RADIUS_DP}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}
