import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { useDiameter } from '../../hooks/useDiameter';

/** A steady tint at the edge of the screen that sets the alarm apart from a nudge. */
export function AlarmGlow() {
  const colors = useColors();
  const diameter = useDiameter();
  return (
    <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <RadialGradient id="alarmGlow">
          <Stop offset={0.5} stopColor={colors.background} />
          <Stop offset={1} stopColor={colors.alertContainer} />
        </RadialGradient>
      </Defs>
      <Rect width={diameter} height={diameter} fill="url(#alarmGlow)" />
    </Svg>
  );
}
