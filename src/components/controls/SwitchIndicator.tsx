import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '~/hooks/useColors';
import { durationsMs, opacities, radii } from '~/theme/tokens';

const THUMB_TRAVEL_DP = 20;
const OFF_THUMB_SCALE = 0.72;
const TIMING = { duration: durationsMs.short };

/** The drawing of a Material 3 switch. React Native's own `Switch` is smaller than a fingertip. */
export function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled: boolean }) {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.textMuted };
  const thumbColor = isOn ? colors.onAccent : colors.textMuted;

  return (
    <View style={[styles.track, trackColors, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: radii.round },
  disabled: { opacity: opacities.disabled },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});
