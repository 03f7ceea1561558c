import { useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { BottomFade } from './BottomFade';
import { ScrollIndicator } from './ScrollIndicator';
import { usePageScroll } from './usePageScroll';

interface ScrollPageProps {
  /** The crown scrolls only the selected page. */
  isSelected: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollPage({ isSelected, contentStyle, children }: ScrollPageProps) {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const { offset, maxOffset, scrollProps } = usePageScroll(isSelected, (y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );
  return (
    <>
      <Animated.ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
      >
        {children}
      </Animated.ScrollView>
      {maxOffset > 0 && <BottomFade />}
      {maxOffset > 0 && <ScrollIndicator offset={offset} maxOffset={maxOffset} />}
    </>
  );
}
