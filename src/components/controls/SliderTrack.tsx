import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { radii } from '~/theme/tokens';

/** The distance from each end of Android's seek bar to the centre of its thumb. */
const SEEK_BAR_PADDING_DP = 16;

/** Replaces the track of the native slider, which Android draws thin and translucent. */
export function SliderTrack({ fraction }: { fraction: number }) {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={{ width: `${fraction * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: SEEK_BAR_PADDING_DP,
    right: SEEK_BAR_PADDING_DP,
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
