import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { ChartView, Point, Readout } from '~/features/charts/model';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { ChartLegend } from './ChartLegend';
import { GapBands } from './GapBands';
import { GridLines } from './GridLines';
import { createPlotScales, type PlotScales } from './plotScales';
import { TouchReadout } from './TouchReadout';
import { ValueAxis } from './ValueAxis';

const PLOT_HEIGHT_DP = 150;

interface ChartProps {
  view: ChartView;
  /** Room under the plot in which `renderMarks` may also draw. */
  footerHeight?: number;
  timeAxis: ReactNode;
  /** Returns SVG elements, which are drawn over the grid. */
  renderMarks: (scales: PlotScales) => ReactNode;
  getReadout: (point: Point) => Readout | null;
}

/** The frame of every phone chart: axes, grid, gaps, legend, touch readout and spoken summary. */
export function Chart({ view, footerHeight = 0, timeAxis, renderMarks, getReadout }: ChartProps) {
  const { width, onLayout } = useLayoutWidth();
  const scales = createPlotScales(view, width, PLOT_HEIGHT_DP);
  const height = PLOT_HEIGHT_DP + footerHeight;
  const { valueAxis, annotation } = view;

  return (
    <View>
      {valueAxis.unit !== undefined && (
        <AppText aria-hidden variant="chartLabel" color="textMuted" style={styles.unit}>
          {valueAxis.unit}
        </AppText>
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
            {annotation && (
              <AppText
                aria-hidden
                variant="chartLabel"
                weight="semibold"
                color="textMuted"
                style={[
                  styles.annotation,
                  { left: scales.x(annotation.x), bottom: height - scales.y(annotation.y) },
                ]}
              >
                {annotation.label}
              </AppText>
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
      <ChartLegend view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { alignSelf: 'flex-end' },
  columns: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xxs },
  plotColumn: { flex: 1 },
  annotation: { position: 'absolute', paddingBottom: 2 },
});
