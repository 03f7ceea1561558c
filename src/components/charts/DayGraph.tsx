import { memo } from 'react';
import { presentDayGraph, type DayGraphSource } from '~/features/log/dayGraph';
import { presentDayGraphReadout } from '~/features/log/dayGraphReadout';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { Chart } from './Chart';
import { DayGraphMarks } from './DayGraphMarks';
import { TimeOfDayAxis } from './TimeOfDayAxis';

const MARKER_SIZE_DP = 9;

/** The phone's graph of one day. */
export const DayGraph = memo(function DayGraph(source: DayGraphSource) {
  const localizer = useLocalizer();
  const view = presentDayGraph(source, localizer);
  return (
    <Chart
      view={view}
      footerHeight={MARKER_SIZE_DP + spacing.xs}
      timeAxis={<TimeOfDayAxis />}
      renderMarks={(scales) => (
        <DayGraphMarks view={view} scales={scales} markerSize={MARKER_SIZE_DP} />
      )}
      getReadout={({ x }) => presentDayGraphReadout(source, x, localizer)}
    />
  );
});
