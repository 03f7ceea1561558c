import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CompactDayGraph } from '~/components/charts/CompactDayGraph';
import { getBucketIndex } from '~/domain/dayLog';
import { spacing } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

const GRAPH_HEIGHT_DP = 66;

export function DayLogHeader({ onLayout }: { onLayout: (event: LayoutChangeEvent) => void }) {
  const { t } = useTranslation();
  const { clock } = useWatchRuntime().services;
  const scale = useScreenScale();
  const storageProblem = useVisibleState((state) => state.storageProblem);
  const graphSource = useVisibleState(
    useShallow(({ buckets, events, summary }) => ({
      buckets,
      events,
      limitBpm: summary.limitBpm,
      currentBucketIndex: getBucketIndex(clock.getNow()),
    })),
  );

  return (
    <View onLayout={onLayout} style={styles.header}>
      <WatchText variant="label" role="heading">
        {t('common.today')}
      </WatchText>
      <CompactDayGraph {...graphSource} height={GRAPH_HEIGHT_DP * scale} />
      {storageProblem !== null && (
        <WatchText variant="detail" color="warningText">
          {t(`watch.storage.${storageProblem}.message`)}
        </WatchText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
    paddingHorizontal: '11%',
  },
});
