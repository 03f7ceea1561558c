import { max, min } from 'd3-array';
import { BUCKET_COUNT, type DayBuckets } from '~/domain/dayLog';
import type { Range } from '~/domain/range';
import type { MonitorEvent } from '~/domain/records';
import type { Localizer } from '~/i18n/localizer';
import type { Bar, ChartView, Point } from '../charts/model';
import { fillThresholds, findGaps } from '../charts/slots';
import { createValueTicks } from '../charts/valueTicks';
import { formatEventCounts, groupEventMarkers, type MarkerGroup } from './dayGraphMarkers';

const MIN_RANGE_UNDER_LIMIT_BPM = 45;
const MIN_RANGE_ABOVE_LIMIT_BPM = 25;
const RANGE_PADDING_BPM = 4;
const LIMIT_LABEL_WIDTH_BUCKETS = 24;

export interface DayGraphSource {
  buckets: DayBuckets;
  events: readonly MonitorEvent[];
  /** The current limit for today, and the last limit for an earlier day. */
  limitBpm: number;
  /** The bucket that holds the present moment; null for an earlier day. */
  currentBucketIndex: number | null;
}

export interface DayGraphView extends ChartView {
  barsUnderLimit: Bar[];
  barsAboveLimit: Bar[];
  /** The limit in each bucket. */
  limits: number[];
  markerGroups: MarkerGroup[];
}

function splitBarsAtLimit(buckets: DayBuckets) {
  const barsUnderLimit: Bar[] = [];
  const barsAboveLimit: Bar[] = [];
  buckets.forEach((bucket, index) => {
    if (bucket === null) return;
    const { minBpm, maxBpm, effectiveLimit } = bucket;
    if (minBpm <= effectiveLimit) {
      barsUnderLimit.push({ index, min: minBpm, max: Math.min(maxBpm, effectiveLimit) });
    }
    if (maxBpm > effectiveLimit) {
      barsAboveLimit.push({ index, min: Math.max(minBpm, effectiveLimit), max: maxBpm });
    }
  });
  return { barsUnderLimit, barsAboveLimit };
}

/** Returns the lowest and highest bpm of `buckets`, or null without a reading. */
export function getBpmRange(buckets: DayBuckets): Range | null {
  const minBpm = min(buckets, (bucket) => bucket?.minBpm);
  const maxBpm = max(buckets, (bucket) => bucket?.maxBpm);
  return minBpm === undefined || maxBpm === undefined ? null : { min: minBpm, max: maxBpm };
}

function getAxisRange(bpmRange: Range | null, limits: number[], limitBpm: number): Range {
  const values = bpmRange === null ? limits : [...limits, bpmRange.min, bpmRange.max];
  return {
    min: Math.min(
      Math.min(...values) - RANGE_PADDING_BPM,
      Math.max(0, limitBpm - MIN_RANGE_UNDER_LIMIT_BPM),
    ),
    max: Math.max(Math.max(...values) + RANGE_PADDING_BPM, limitBpm + MIN_RANGE_ABOVE_LIMIT_BPM),
  };
}

/** Returns the earliest point of the limit line where no bar or step would cross a label. */
function findLimitLabelPoint({ buckets, limitBpm }: DayGraphSource, limits: number[]): Point {
  const points = limits.slice(0, -LIMIT_LABEL_WIDTH_BUCKETS).map((y, x) => ({ x, y }));
  const heights = limits.map((limit, index) => Math.max(limit, buckets[index]?.maxBpm ?? 0));
  const isClear = ({ x, y }: Point) =>
    heights.slice(x, x + LIMIT_LABEL_WIDTH_BUCKETS).every((height) => height <= y);
  return points.find(isClear) ?? { x: 0, y: limits[0] ?? limitBpm };
}

function formatSpokenSummary(
  { events, limitBpm }: DayGraphSource,
  bpmRange: Range | null,
  localizer: Localizer,
): string {
  const { t } = localizer;
  if (bpmRange === null) return t('chart.day.emptySummary', { limitBpm });
  const alerts = formatEventCounts(events, localizer) ?? t('chart.day.noAlerts');
  return t('chart.day.summary', { ...bpmRange, limitBpm, alerts });
}

export function presentDayGraph(source: DayGraphSource, localizer: Localizer): DayGraphView {
  const { buckets, events, limitBpm, currentBucketIndex } = source;
  const { t } = localizer;
  const recordedLimits = buckets.map((bucket) => bucket?.effectiveLimit ?? null);
  const limits = fillThresholds(recordedLimits, limitBpm);
  const bpmRange = getBpmRange(buckets);
  const range = getAxisRange(bpmRange, limits, limitBpm);
  const markerGroups = groupEventMarkers(events);

  return {
    slotCount: BUCKET_COUNT,
    valueAxis: { range, ticks: createValueTicks(range, limitBpm), unit: t('common.bpm') },
    gaps: bpmRange === null ? [] : findGaps(buckets.slice(0, currentBucketIndex ?? BUCKET_COUNT)),
    legend: markerGroups.map(({ type, shape, color }) => ({
      label: t(`chart.day.marker.${type}`),
      symbol: shape,
      color,
    })),
    plotLabel: { ...findLimitLabelPoint(source, limits), text: t('chart.day.limit') },
    spokenSummary: formatSpokenSummary(source, bpmRange, localizer),
    ...splitBarsAtLimit(buckets),
    limits,
    markerGroups,
  };
}
