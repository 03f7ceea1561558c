import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { DayGraph } from '~/components/charts/DayGraph';
import { MS_PER_MIN } from '~/domain/time';
import { selectConfirmedDayValues } from '~/features/today/daySelectors';
import { getLastKnownBucketIndex } from '~/features/today/lastKnownBucket';
import { useFocusedState } from '~/state/useFocusedState';
import { usePhoneNow } from '~/state/usePhoneNow';
import { HeartRateStats } from './HeartRateStats';

export function HeartRateCard() {
  const { t } = useTranslation();
  const now = usePhoneNow(MS_PER_MIN);
  const buckets = useFocusedState((state) => state.today.buckets);
  const events = useFocusedState((state) => state.today.events);
  const limitBpm = useFocusedState((state) => selectConfirmedDayValues(state).limitBpm);
  const currentBucketIndex = useFocusedState((state) => getLastKnownBucketIndex(state, now));

  return (
    <Card>
      <View>
        <CardTitle icon="heart-outline" title={t('today.graph.title')} />
        <DayGraph
          buckets={buckets}
          events={events}
          limitBpm={limitBpm}
          currentBucketIndex={currentBucketIndex}
        />
      </View>
      <HeartRateStats />
    </Card>
  );
}
