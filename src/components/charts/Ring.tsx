import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import { durationsMs } from '~/theme/tokens';
import { createArc } from './arc';

/** The arc runs this far to each side of the top, which leaves an opening at the bottom. */
const HALF_SWEEP_DEG = 138;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingProps {
  /** The outer diameter in dp. */
  size: number;
  strokeWidth: number;
  /** The filled part of the arc, from 0 to 1. */
  fraction: number;
  tone: Tone;
  /** Centred in the ring. The arc itself is decorative, so these state the value. */
  children?: ReactNode;
}

export function Ring({ size, strokeWidth, fraction, tone, children }: RingProps) {
  const colors = useColors();
  const { pathProps, length } = createArc({
    size,
    strokeWidth,
    startDeg: -HALF_SWEEP_DEG,
    endDeg: HALF_SWEEP_DEG,
  });

  // Under the system's reduced-motion setting, `withTiming` returns its target at once.
  const filledFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: durationsMs.long }),
  );
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filledFraction.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: filledFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arc} aria-hidden>
        <Path {...pathProps} stroke={colors.surfaceMuted} />
        <AnimatedPath
          {...pathProps}
          stroke={colors[TONE_ROLES[tone].fill]}
          strokeDasharray={[length, 2 * length]}
          animatedProps={fillProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', pointerEvents: 'none' },
});
