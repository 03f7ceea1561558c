import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import { durationsMs, radii } from '~/theme/tokens';

interface BudgetGaugeProps {
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  tone: Tone;
}

export function BudgetGauge({ fraction, tone }: BudgetGaugeProps) {
  const colors = useColors();
  const filledFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: durationsMs.long }),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledFraction.get() * 100}%` }));
  const trackColor = tone === 'alert' ? colors.alertContainer : colors.surfaceMuted;

  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[TONE_ROLES[tone].fill] }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
