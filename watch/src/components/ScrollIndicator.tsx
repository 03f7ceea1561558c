import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createArc } from '~/components/charts/arc';
import { useColors } from '~/hooks/useColors';
import { useDiameter } from '../hooks/useDiameter';

const EDGE_INSET_DP = 2;
const ARC_SHAPE = { strokeWidth: 3, startDeg: 72, endDeg: 108 };
const MIN_THUMB_FRACTION = 0.2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ScrollIndicatorProps {
  offset: SharedValue<number>;
  /** Greater than 0. */
  maxOffset: number;
}

/** A scroll bar that follows the right edge of the round screen. */
export function ScrollIndicator({ offset, maxOffset }: ScrollIndicatorProps) {
  const colors = useColors();
  const diameter = useDiameter();
  const size = diameter - 2 * EDGE_INSET_DP;
  const { pathProps, length } = createArc({ size, ...ARC_SHAPE });
  const thumbLength = length * Math.max(MIN_THUMB_FRACTION, diameter / (diameter + maxOffset));
  const thumbProps = useAnimatedProps(() => ({
    strokeDashoffset: (thumbLength - length) * (offset.get() / maxOffset),
  }));

  return (
    <View style={styles.indicator} aria-hidden>
      <Svg width={size} height={size}>
        <Path {...pathProps} stroke={colors.border} />
        <AnimatedPath
          {...pathProps}
          stroke={colors.textMuted}
          strokeDasharray={[thumbLength, 2 * length]}
          animatedProps={thumbProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: EDGE_INSET_DP,
    left: EDGE_INSET_DP,
    pointerEvents: 'none',
  },
});
