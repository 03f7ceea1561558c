import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Point, Readout } from '~/features/charts/model';
import type { PlotScales } from './plotScales';
import { ReadoutBubble } from './ReadoutBubble';

const HIDE_DELAY_MS = 5000;

interface Touch extends Point {
  /** The page position of the plot. `locationX` is wrong once the finger has left the plot. */
  origin: Point;
  isReleased: boolean;
}

interface TouchReadoutProps {
  spokenSummary: string;
  scales: PlotScales;
  /** Receives the touched position in the chart's own units. */
  getReadout: (point: Point) => Readout | null;
}

/** Covers a plot and describes the touched position. It yields the touch to a vertical scroll. */
export function TouchReadout({ spokenSummary, scales, getReadout }: TouchReadoutProps) {
  const [touch, setTouch] = useState<Touch | null>(null);
  const readout = touch && getReadout({ x: scales.x.invert(touch.x), y: scales.y.invert(touch.y) });

  useEffect(() => {
    if (!touch?.isReleased) return;
    const timeout = setTimeout(() => setTouch(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [touch]);

  function startTouch({ nativeEvent }: GestureResponderEvent) {
    const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
    setTouch({ x, y, origin: { x: pageX - x, y: pageY - y }, isReleased: false });
  }

  function moveTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    setTouch((last) => last && { ...last, x: pageX - last.origin.x, y: pageY - last.origin.y });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={() => setTouch((last) => last && { ...last, isReleased: true })}
      onResponderTerminate={() => setTouch(null)}
      style={StyleSheet.absoluteFill}
    >
      {readout && <ReadoutBubble readout={readout} scales={scales} />}
    </View>
  );
}
