import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { useDiameter, useScreenScale } from '../hooks/useDiameter';

const HEIGHT_DP = 19;

/** Fades scrolling content out before it passes under the page indicator. */
export function BottomFade() {
  const { background } = useColors();
  const width = useDiameter();
  const height = HEIGHT_DP * useScreenScale();
  return (
    <View style={styles.fade} aria-hidden>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="bottomFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
