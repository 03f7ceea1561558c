import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { MS_PER_DAY } from '~/domain/time';
import { useColors } from '~/hooks/useColors';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { ChartLabel } from './ChartLabel';
import { PLOT_INSET_DP } from './plotScales';

const LABEL_COUNTS = [4, 3, 2];

/** Labels a day every 6 hours, or less often when the text is too large for that. */
export function TimeOfDayAxis() {
  const { formatTimeOfDay } = useLocalizer();
  const colors = useColors();
  const axis = useLayoutWidth();
  const firstLabel = useLayoutWidth();
  const labelCount = LABEL_COUNTS.find((count) => count * firstLabel.width <= axis.width) ?? 1;

  return (
    <View aria-hidden onLayout={axis.onLayout} style={styles.axis}>
      {range(0, MS_PER_DAY, MS_PER_DAY / labelCount).map((timeOfDayMs) => (
        <View key={timeOfDayMs} style={[styles.interval, { minWidth: axis.width / labelCount }]}>
          <View
            onLayout={timeOfDayMs === 0 ? firstLabel.onLayout : undefined}
            style={[styles.tick, { borderColor: colors.border }]}
          >
            <ChartLabel>{formatTimeOfDay(timeOfDayMs)}</ChartLabel>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginHorizontal: PLOT_INSET_DP, overflow: 'hidden' },
  interval: { alignItems: 'flex-start' },
  tick: { borderLeftWidth: 1, paddingHorizontal: spacing.xxs },
});
