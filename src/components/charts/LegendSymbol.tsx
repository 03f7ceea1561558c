import Svg, { Path } from 'react-native-svg';
import type { LegendEntry } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import { createMarkerPath, DASH_PATTERN } from './paths';

export const SYMBOL_SIZE_DP = 10;
const LINE_LENGTH_DP = 17;
const CENTER = { x: SYMBOL_SIZE_DP / 2, y: SYMBOL_SIZE_DP / 2 };

export function LegendSymbol({ symbol, color }: Omit<LegendEntry, 'label'>) {
  const colors = useColors();
  if (symbol === 'line' || symbol === 'dashedLine') {
    const strokeProps =
      symbol === 'line' ? { strokeWidth: 2.5 } : { strokeDasharray: DASH_PATTERN };
    return (
      <Svg width={LINE_LENGTH_DP} height={SYMBOL_SIZE_DP}>
        <Path d={`M0,${CENTER.y}H${LINE_LENGTH_DP}`} stroke={colors[color]} {...strokeProps} />
      </Svg>
    );
  }
  return (
    <Svg width={SYMBOL_SIZE_DP} height={SYMBOL_SIZE_DP}>
      <Path d={createMarkerPath(symbol, CENTER, SYMBOL_SIZE_DP)} fill={colors[color]} />
    </Svg>
  );
}
