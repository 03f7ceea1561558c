import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Point, Readout } from '~/features/charts/model';
import type { PlotScales } from './plotScales';
import { ReadoutTooltip } from './ReadoutTooltip';

const HIDE_DELAY_MS = 5000;
/** Less than the 8 dp after which an Android scroll view intercepts a touch. */
const MIN_DRAG_DISTANCE_DP = 6;

interface TouchReadoutProps {
  spokenSummary: string;
  scales: PlotScales;
  /** Receives the touched position in the chart's own units. */
  getReadout: (point: Point) => Readout | null;
}

/** Covers a plot and describes the touched position. A vertical drag scrolls the screen instead. */
export function TouchReadout({ spokenSummary, scales, getReadout }: TouchReadoutProps) {
  const startRef = useRef({ locationX: 0, locationY: 0, pageX: 0, pageY: 0 });
  const [touch, setTouch] = useState<(Point & { isReleased: boolean }) | null>(null);
  const readout = touch && getReadout({ x: scales.x.invert(touch.x), y: scales.y.invert(touch.y) });

  useEffect(() => {
    if (!touch?.isReleased) return;
    const timeout = setTimeout(() => setTouch(null), HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [touch]);

  /** Uses page positions, because `locationX` is wrong once the touch has left the plot. */
  function getDragOffset({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
    return { x: pageX - startRef.current.pageX, y: pageY - startRef.current.pageY };
  }

  function isHorizontalDrag(event: GestureResponderEvent): boolean {
    const { x, y } = getDragOffset(event);
    return Math.abs(x) > Math.max(MIN_DRAG_DISTANCE_DP, Math.abs(y));
  }

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    startRef.current = { locationX, locationY, pageX, pageY };
    setTouch({ x: locationX, y: locationY, isReleased: false });
  }

  function moveTouch(event: GestureResponderEvent): void {
    const { locationX, locationY } = startRef.current;
    const { x, y } = getDragOffset(event);
    setTouch({ x: locationX + x, y: locationY + y, isReleased: false });
  }

  const responderProps = {
    onResponderMove: moveTouch,
    onResponderRelease: () => setTouch((last) => last && { ...last, isReleased: true }),
    onResponderTerminate: () => setTouch(null),
    style: StyleSheet.absoluteFill,
  };

  // Only a grant that returns true stops Android's scroll view from intercepting the touch, so the
  // outer view takes over from the inner one once the drag is horizontal.
  return (
    <View
      {...responderProps}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={() => true}
    >
      <View
        {...responderProps}
        accessible
        role="img"
        aria-label={spokenSummary}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
      >
        {readout && <ReadoutTooltip readout={readout} scales={scales} />}
      </View>
    </View>
  );
}
