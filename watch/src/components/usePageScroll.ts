import { useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { clampToRange } from '~/domain/range';
import { useDiameter } from '../hooks/useDiameter';
import { useWatchRuntime } from '../state/watchContext';

/**
 * Tracks the vertical scroll view that receives `scrollProps`. While `isSelected`, a turn of the
 * crown calls `scrollToOffset`.
 */
export function usePageScroll(isSelected: boolean, scrollToOffset: (offset: number) => void) {
  const { display } = useWatchRuntime().services;
  const [contentHeight, setContentHeight] = useState(0);
  const maxOffset = Math.max(0, Math.round(contentHeight - useDiameter()));
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));

  const scrollByDistance = useEffectEvent((distance: number) => {
    const nextOffset = clampToRange(offset.get() + distance, { min: 0, max: maxOffset });
    // The next turn can arrive before the scroll event of this one.
    offset.set(nextOffset);
    scrollToOffset(nextOffset);
  });
  useEffect(() => {
    if (!isSelected) return;
    return display.onRotaryScroll((distance) => scrollByDistance(distance));
  }, [display, isSelected]);

  return {
    offset,
    maxOffset,
    scrollProps: {
      onScroll,
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
      showsVerticalScrollIndicator: false,
    },
  };
}
