import { getBucketIndex } from '~/domain/dayLog';
import type { MonitorEvent } from '~/domain/records';
import type { Localizer } from '~/i18n/localizer';
import type { ColorRole } from '~/theme/colors';
import type { MarkerShape } from '../charts/model';

/** The event types that the graph marks, from the highest priority to the lowest. */
const MARKED_EVENT_TYPES = ['alarm', 'snooze', 'nudge'] as const;
type MarkedEventType = (typeof MARKED_EVENT_TYPES)[number];

const MARKER_STYLES: Record<MarkedEventType, { shape: MarkerShape; color: ColorRole }> = {
  alarm: { shape: 'triangle', color: 'alert' },
  snooze: { shape: 'diamond', color: 'info' },
  nudge: { shape: 'circle', color: 'warning' },
};

const MIN_DISTANCE_BUCKETS = 4;

export interface MarkerGroup {
  type: MarkedEventType;
  shape: MarkerShape;
  color: ColorRole;
  bucketIndexes: number[];
}

/** Groups the markers by event type. Of two that would overlap, the higher priority remains. */
export function groupEventMarkers(events: readonly MonitorEvent[]): MarkerGroup[] {
  const occupiedIndexes: number[] = [];
  const groups: MarkerGroup[] = [];
  for (const type of MARKED_EVENT_TYPES) {
    const bucketIndexes: number[] = [];
    for (const index of events.filter((event) => event.type === type).map(getBucketIndex)) {
      if (occupiedIndexes.some((other) => Math.abs(other - index) < MIN_DISTANCE_BUCKETS)) continue;
      occupiedIndexes.push(index);
      bucketIndexes.push(index);
    }
    if (bucketIndexes.length > 0) groups.unshift({ type, ...MARKER_STYLES[type], bucketIndexes });
  }
  return groups;
}

/** Formats as `3 nudges, 1 alarm`. Returns null when `events` has no marked type. */
export function formatEventCounts(
  events: readonly MonitorEvent[],
  { t }: Localizer,
): string | null {
  const counts = MARKED_EVENT_TYPES.flatMap((type) => {
    const count = events.filter((event) => event.type === type).length;
    return count === 0 ? [] : t(`chart.day.count.${type}`, { count });
  });
  return counts.length === 0 ? null : counts.reverse().join(', ');
}
