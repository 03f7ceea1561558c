import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { DayGraph } from '~/components/charts/DayGraph';
import { getBaseLimit } from '~/domain/monitor/limit';
import { MS_PER_MIN } from '~/domain/time';
import { getLastKnownBucketIndex } from '~/features/today/lastKnownBucket';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { HeartRateStats } from './HeartRateStats';

export function HeartRateCard() {
  const { t } = useTranslation();
  const { clock } = usePhoneRuntime().services;
  const now = useNow(clock, useIsFocused() ? MS_PER_MIN : null);
  const buckets = usePhoneState((state) => state.today.buckets);
  const events = usePhoneState((state) => state.today.events);
  const limitBpm = usePhoneState(({ settings, today }) =>
    getBaseLimit(settings, today.summary?.restingBpm ?? null),
  );
  const currentBucketIndex = usePhoneState((state) => getLastKnownBucketIndex(state, now));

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
