import { Card } from '~/components/cards/Card';
import { StatRow } from '~/components/cards/StatRow';
import { DayGraph } from '~/components/charts/DayGraph';
import { Divider } from '~/components/lists/Divider';
import { getBucketIndex, type DayLog } from '~/domain/dayLog';
import { presentDayStats } from '~/features/log/dayStats';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';

/** The graph and totals of `pastDay`, or of today, live, when that is null. */
export function DayCard({ pastDay }: { pastDay: DayLog | null }) {
  const localizer = useLocalizer();
  const { clock } = usePhoneRuntime().services;
  const day = usePhoneState((state) => pastDay ?? state.today);
  const limitBpm = usePhoneState((state) => (day.summary ?? state.settings).limitBpm);

  return (
    <Card>
      <DayGraph
        key={day.date}
        buckets={day.buckets}
        events={day.events}
        limitBpm={limitBpm}
        currentBucketIndex={pastDay ? null : getBucketIndex(clock.getNow())}
      />
      <Divider />
      <StatRow stats={presentDayStats(day, localizer)} />
    </Card>
  );
}
