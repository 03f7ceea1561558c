import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isAlerting } from '~/domain/status';
import { PageIndicator } from '../components/PageIndicator';
import { useDiameter } from '../hooks/useDiameter';
import { useVisibleState } from '../state/useVisibleState';
import { useWatchRuntime } from '../state/watchContext';
import { DayLogScreen } from './DayLog/DayLogScreen';
import { LiveScreen } from './Live/LiveScreen';
import { QuickSettingsScreen } from './QuickSettings/QuickSettingsScreen';

/** The Live page is leftmost, where the system's swipe to the right closes the app. */
const PAGES = [LiveScreen, DayLogScreen, QuickSettingsScreen];
const LIVE_PAGE_INDEX = 0;
const LIVE_PAGE_POSITION = { x: 0, animated: false };

export const WatchPager = memo(function WatchPager() {
  const { services, setLivePageSelected } = useWatchRuntime();
  const diameter = useDiameter();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(LIVE_PAGE_INDEX);
  const isLivePageSelected = selectedIndex === LIVE_PAGE_INDEX;
  const isLockedToLivePage = useVisibleState((state) => isAlerting(state.monitor.phase));

  if (isLockedToLivePage && !isLivePageSelected) setSelectedIndex(LIVE_PAGE_INDEX);

  useEffect(() => {
    if (isLockedToLivePage) scrollViewRef.current?.scrollTo(LIVE_PAGE_POSITION);
  }, [isLockedToLivePage]);

  useEffect(
    () =>
      services.display.onRelaunch(() => {
        setSelectedIndex(LIVE_PAGE_INDEX);
        scrollViewRef.current?.scrollTo(LIVE_PAGE_POSITION);
      }),
    [services],
  );

  useEffect(() => {
    if (!isLivePageSelected) return;
    setLivePageSelected(true);
    return () => setLivePageSelected(false);
  }, [isLivePageSelected, setLivePageSelected]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="watch-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isLockedToLivePage}
        showsHorizontalScrollIndicator={false}
        onScroll={(event) =>
          setSelectedIndex(Math.round(event.nativeEvent.contentOffset.x / diameter))
        }
      >
        {PAGES.map((Page, index) => (
          <View
            key={index}
            aria-hidden={index !== selectedIndex}
            style={[styles.page, { width: diameter, height: diameter }]}
          >
            <Page isSelected={index === selectedIndex} />
          </View>
        ))}
      </ScrollView>
      {!isLockedToLivePage && (
        <PageIndicator pageCount={PAGES.length} selectedIndex={selectedIndex} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
