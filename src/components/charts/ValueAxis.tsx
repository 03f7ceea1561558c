import { StyleSheet, View } from 'react-native';
import type { ValueAxisView } from '~/features/charts/model';
import { ChartLabel } from './ChartLabel';
import type { PlotScales } from './plotScales';

const TICK_HEIGHT_DP = 40;

interface ValueAxisProps {
  ticks: ValueAxisView['ticks'];
  scales: PlotScales;
}

/** The labels beside a plot. The column is as wide as its widest label at any text size. */
export function ValueAxis({ ticks, scales }: ValueAxisProps) {
  return (
    <View aria-hidden>
      {ticks.map(({ value, label, isThreshold }) => (
        <View key={value} style={[styles.tick, { top: scales.y(value) }]}>
          <ChartLabel
            weight={isThreshold ? 'bold' : 'regular'}
            color={isThreshold ? 'text' : 'textMuted'}
          >
            {label}
          </ChartLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the height, so every tick starts centred on the top of the column.
  tick: {
    height: TICK_HEIGHT_DP,
    marginVertical: -TICK_HEIGHT_DP / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
