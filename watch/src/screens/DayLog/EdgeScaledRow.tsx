import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDiameter } from '../../hooks/useDiameter';

/** Distances of the row's centre from the screen's, in radii, with the row's style at each. */
const DISTANCES = [0.3, 0.6, 0.9, 1.1];
const SCALES = [1, 0.85, 0.55, 0.4];
const OPACITIES = [1, 1, 0.6, 0];

interface EdgeScaledRowProps {
  /** The row's position in the scrolled content. */
  top: number;
  height: number;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
}

/** Shrinks and fades toward the top and bottom, where the round screen narrows. */
export function EdgeScaledRow({ top, height, scrollOffset, children }: EdgeScaledRowProps) {
  const radius = useDiameter() / 2;
  const edgeStyle = useAnimatedStyle(() => {
    const signedDistance = (top + height / 2 - scrollOffset.get() - radius) / radius;
    const scale = interpolate(Math.abs(signedDistance), DISTANCES, SCALES, 'clamp');
    // Keeps the edge that faces the centre in place, so that no gap opens to the next row.
    const translateY = (Math.sign(signedDistance) * (scale - 1) * height) / 2;
    return {
      opacity: interpolate(Math.abs(signedDistance), DISTANCES, OPACITIES, 'clamp'),
      transform: [{ translateY }, { scale }],
    };
  });
  return <Animated.View style={[{ height }, edgeStyle]}>{children}</Animated.View>;
}
