import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Readout } from '~/features/charts/model';
import { useColors } from '~/hooks/useColors';
import { durationsMs, radii, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import type { PlotScales } from './plotScales';

const POINT_SIZE_DP = 12;
/** The delay keeps the readout invisible during a touch that turns out to be a scroll. */
const ENTERING = FadeIn.delay(durationsMs.short).duration(durationsMs.short);

interface ReadoutTooltipProps {
  readout: Readout;
  scales: PlotScales;
}

/** A cursor line with its text above the plot, where the finger does not cover it. */
export function ReadoutTooltip({ readout, scales }: ReadoutTooltipProps) {
  const colors = useColors();
  const left = scales.x(readout.x);
  const pointColors = { backgroundColor: colors.surface, borderColor: colors.text };

  return (
    <Animated.View entering={ENTERING} style={styles.overlay}>
      <View style={[styles.cursor, { left, backgroundColor: colors.text }]} />
      {readout.y !== undefined && (
        <View style={[styles.point, pointColors, { left, top: scales.y(readout.y) }]} />
      )}
      <View style={styles.track}>
        <View style={{ flexGrow: left }} />
        <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
          <AppText weight="semibold" color="surface">
            {readout.value}
          </AppText>
          {readout.details.map((detail) => (
            <AppText key={detail} variant="caption" color="surface">
              {detail}
            </AppText>
          ))}
        </View>
        <View style={{ flexGrow: scales.width - left }} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, marginLeft: -0.5 },
  point: {
    position: 'absolute',
    width: POINT_SIZE_DP,
    height: POINT_SIZE_DP,
    margin: -POINT_SIZE_DP / 2,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  // The two spacers share the free width, so the tooltip follows the cursor and stays on screen.
  track: {
    position: 'absolute',
    bottom: '100%',
    left: -spacing.xs,
    right: -spacing.xs,
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
