import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { presentDayGraph, type DayGraphSource } from '~/features/log/dayGraph';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { useLocalizer } from '~/hooks/useLocalizer';
import { DayGraphMarks } from './DayGraphMarks';
import { GapBands } from './GapBands';
import { createPlotScales } from './plotScales';

const MARKER_SIZE_DP = 6;

interface CompactDayGraphProps extends DayGraphSource {
  height: number;
}

/** The watch's graph of one day, without axes. It fills the width of its parent. */
export const CompactDayGraph = memo(function CompactDayGraph({
  height,
  ...source
}: CompactDayGraphProps) {
  const { width, onLayout } = useLayoutWidth();
  const view = presentDayGraph(source, useLocalizer());
  const scales = createPlotScales(view, width, height - MARKER_SIZE_DP);
  // Without a legend, a band over all the time before the first reading looks like a blank panel.
  const gaps = view.gaps.filter((gap) => gap.min > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={view.spokenSummary}
      onLayout={onLayout}
      style={[styles.graph, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <GapBands gaps={gaps} scales={scales} />
          <DayGraphMarks view={view} scales={scales} markerSize={MARKER_SIZE_DP} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  graph: { alignSelf: 'stretch' },
});
