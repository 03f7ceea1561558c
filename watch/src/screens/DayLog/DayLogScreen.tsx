import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import Animated from 'react-native-reanimated';
import { spacing } from '~/theme/tokens';
import { BottomFade } from '../../components/BottomFade';
import { Prompt } from '../../components/Prompt';
import { ScrollIndicator } from '../../components/ScrollIndicator';
import { usePageScroll } from '../../components/usePageScroll';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { DayLogHeader } from './DayLogHeader';
import { EdgeScaledRow } from './EdgeScaledRow';
import { EventChip } from './EventChip';

const ROW_HEIGHT_DP = 46;
const ROWS_PER_SCREEN = 5;
const RENDERED_SCREEN_COUNT = 5;

export function DayLogScreen({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const rowHeight = Math.round(ROW_HEIGHT_DP * useScreenScale());
  const events = useVisibleState((state) => state.events);
  const hasReadings = useVisibleState((state) => state.buckets.some((bucket) => bucket !== null));
  const eventsNewestFirst = useMemo(() => [...events].reverse(), [events]);
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlatList>(null);
  const { offset, maxOffset, scrollProps } = usePageScroll(isSelected, (nextOffset) =>
    listRef.current?.scrollToOffset({ offset: nextOffset, animated: false }),
  );

  if (events.length === 0 && !hasReadings) {
    return (
      <Prompt icon="pulse" title={t('watch.dayLog.empty')} message={t('watch.dayLog.emptyHint')} />
    );
  }

  return (
    <>
      <Animated.FlatList
        {...scrollProps}
        ref={listRef}
        data={eventsNewestFirst}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={events.length > 0 && styles.content}
        ListHeaderComponent={
          <DayLogHeader onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)} />
        }
        ListEmptyComponent={
          <WatchText color="textMuted" style={styles.emptyText}>
            {t('watch.dayLog.empty')}
          </WatchText>
        }
        renderItem={({ item, index }) => (
          <EdgeScaledRow
            top={headerHeight + index * rowHeight}
            height={rowHeight}
            scrollOffset={offset}
          >
            <EventChip event={item} />
          </EdgeScaledRow>
        )}
      />
      {maxOffset > 0 && <BottomFade />}
      {maxOffset > 0 && <ScrollIndicator offset={offset} maxOffset={maxOffset} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Lets the oldest event reach the wide middle of the screen.
  content: { paddingBottom: '26%' },
  emptyText: { paddingTop: spacing.sm },
});
