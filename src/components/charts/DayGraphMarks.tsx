import { Path } from 'react-native-svg';
import { getSlotCenter } from '~/features/charts/slots';
import type { DayGraphView } from '~/features/log/dayGraph';
import { useColors } from '~/hooks/useColors';
import { Bars } from './Bars';
import { createMarkerPath } from './paths';
import type { PlotScales } from './plotScales';
import { ThresholdLine } from './ThresholdLine';

interface DayGraphMarksProps {
  view: DayGraphView;
  scales: PlotScales;
  /** The event markers fill a row of this height directly under the plot. */
  markerSize: number;
}

/** The bars, limit line and event markers of the day graph on both devices. */
export function DayGraphMarks({ view, scales, markerSize }: DayGraphMarksProps) {
  const colors = useColors();
  const getMarkerCenter = (index: number) => ({
    x: scales.x(getSlotCenter(index)),
    y: scales.height + markerSize / 2,
  });

  return (
    <>
      <ThresholdLine thresholds={view.limits} scales={scales} />
      <Bars bars={view.barsUnderLimit} color="accent" scales={scales} />
      <Bars bars={view.barsAboveLimit} color="alert" scales={scales} />
      {view.markerGroups.map(({ type, shape, color, bucketIndexes }) => (
        <Path
          key={type}
          d={bucketIndexes
            .map((index) => createMarkerPath(shape, getMarkerCenter(index), markerSize))
            .join('')}
          fill={colors[color]}
        />
      ))}
    </>
  );
}
