import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { listLegendEntries } from '~/features/charts/legend';
import type { ChartView, Point, Readout } from '~/features/charts/model';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { ChartLabel } from './ChartLabel';
import { GapBands } from './GapBands';
import { GridLines } from './GridLines';
import { Legend } from './Legend';
import { createPlotScales, type PlotScales } from './plotScales';
import { TouchReadout } from './TouchReadout';
import { ValueAxis } from './ValueAxis';

const PLOT_HEIGHT_DP = 150;

interface ChartProps {
  view: ChartView;
  /** The height under the plot in which `renderMarks` may also draw. */
  footerHeight?: number;
  timeAxis: ReactNode;
  /** Returns SVG elements, which are drawn over the grid. */
  renderMarks: (scales: PlotScales) => ReactNode;
  getReadout: (point: Point) => Readout | null;
}

/** The frame of every phone chart: axes, grid, gaps, legend, touch readout and spoken summary. */
export function Chart({ view, footerHeight = 0, timeAxis, renderMarks, getReadout }: ChartProps) {
  const localizer = useLocalizer();
  const { width, onLayout } = useLayoutWidth();
  const scales = createPlotScales(view, width, PLOT_HEIGHT_DP);
  const height = PLOT_HEIGHT_DP + footerHeight;
  const { valueAxis, plotLabel } = view;

  return (
    <View>
      {valueAxis.unit !== undefined && (
        <ChartLabel aria-hidden style={styles.unit}>
          {valueAxis.unit}
        </ChartLabel>
      )}
      <View style={styles.columns}>
        <View style={styles.plotColumn}>
          <View onLayout={onLayout} style={{ height }}>
            {width > 0 && (
              <Svg width={width} height={height}>
                <GapBands gaps={view.gaps} scales={scales} />
                <GridLines ticks={valueAxis.ticks} scales={scales} />
                {renderMarks(scales)}
              </Svg>
            )}
            {plotLabel && (
              <ChartLabel
                aria-hidden
                weight="semibold"
                style={[
                  styles.plotLabel,
                  { left: scales.x(plotLabel.x), bottom: height - scales.y(plotLabel.y) },
                ]}
              >
                {plotLabel.text}
              </ChartLabel>
            )}
            <TouchReadout
              spokenSummary={view.spokenSummary}
              scales={scales}
              getReadout={getReadout}
            />
          </View>
          {timeAxis}
        </View>
        <ValueAxis ticks={valueAxis.ticks} scales={scales} />
      </View>
      <Legend entries={listLegendEntries(view, localizer)} />
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { alignSelf: 'flex-end' },
  columns: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xxs },
  plotColumn: { flex: 1 },
  plotLabel: { position: 'absolute', paddingBottom: 2 },
});
