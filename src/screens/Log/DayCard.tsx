import { Card } from '~/components/cards/Card';
import { StatRow } from '~/components/cards/StatRow';
import { DayGraph } from '~/components/charts/DayGraph';
import { Divider } from '~/components/lists/Divider';
import type { DayLog } from '~/domain/dayLog';
import { presentDayStats } from '~/features/log/dayStats';
import { selectConfirmedDayValues } from '~/features/today/daySelectors';
import { getLastKnownBucketIndex } from '~/features/today/lastKnownBucket';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime } from '~/state/phoneContext';
import { useFocusedState } from '~/state/useFocusedState';

/** The graph and totals of `pastDay`, or of today, live, when that is null. */
export function DayCard({ pastDay }: { pastDay: DayLog | null }) {
  const localizer = useLocalizer();
  const { clock } = usePhoneRuntime().services;
  const day = useFocusedState((state) => pastDay ?? state.today);
  const limitBpm = useFocusedState(
    (state) => (pastDay?.summary ?? selectConfirmedDayValues(state)).limitBpm,
  );
  const currentBucketIndex = useFocusedState((state) =>
    pastDay ? null : getLastKnownBucketIndex(state, clock.getNow()),
  );

  return (
    <Card>
      <DayGraph
        key={day.date}
        buckets={day.buckets}
        events={day.events}
        limitBpm={limitBpm}
        currentBucketIndex={currentBucketIndex}
      />
      <Divider />
      <StatRow stats={presentDayStats(day, localizer)} />
    </Card>
  );
}
