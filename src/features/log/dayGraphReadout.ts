import { BUCKET_COUNT, BUCKET_DURATION_MS, getBucketIndex, type Bucket } from '~/domain/dayLog';
import type { Localizer } from '~/i18n/localizer';
import type { Readout } from '../charts/model';
import { getSlotCenter, getSlotIndex } from '../charts/slots';
import type { DayGraphSource } from './dayGraph';
import { formatEventCounts } from './dayGraphMarkers';

function formatBucket(bucket: Bucket | null, { t }: Localizer): string {
  if (bucket === null) return t('chart.day.noReadings');
  if (bucket.minBpm === bucket.maxBpm) return t('common.bpmValue', { bpm: bucket.maxBpm });
  return t('chart.day.bpmRange', { min: bucket.minBpm, max: bucket.maxBpm });
}

/** Describes the bucket at `x`. A position in the future selects the current bucket. */
export function presentDayGraphReadout(
  { buckets, events, currentBucketIndex }: DayGraphSource,
  x: number,
  localizer: Localizer,
): Readout {
  const { t, formatTimeOfDay } = localizer;
  const index = getSlotIndex(
    x,
    currentBucketIndex === null ? BUCKET_COUNT : currentBucketIndex + 1,
  );
  const timeRange = t('chart.day.timeRange', {
    start: formatTimeOfDay(index * BUCKET_DURATION_MS),
    end: formatTimeOfDay((index + 1) * BUCKET_DURATION_MS),
  });
  const bucketEvents = events.filter((event) => getBucketIndex(event) === index);
  const eventCounts = formatEventCounts(bucketEvents, localizer);

  return {
    x: getSlotCenter(index),
    value: formatBucket(buckets[index] ?? null, localizer),
    details: eventCounts === null ? [timeRange] : [timeRange, eventCounts],
  };
}
