import { useShallow } from 'zustand/react/shallow';
import { StatRow } from '~/components/cards/StatRow';
import { Divider } from '~/components/lists/Divider';
import { presentDayStats } from '~/features/today/dayStats';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedState } from '~/state/useFocusedState';

export function HeartRateStats() {
  const source = useFocusedState(
    useShallow(({ today }) => ({
      buckets: today.buckets,
      restingBpm: today.summary?.restingBpm ?? null,
      minutesMonitored: Math.round(today.summary?.minutesMonitored ?? 0),
    })),
  );
  const stats = presentDayStats(source, useLocalizer());
  if (stats === null) return null;

  return (
    <>
      <Divider />
      <StatRow stats={stats} />
    </>
  );
}
