import { max, median, min, quantile } from 'd3-array';
import type { RecoveryEpisode } from '~/domain/records';
import { getTimeOfDayMs, MS_PER_DAY, SEC_PER_MIN, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { ChartView, LegendEntry, Point, ValueAxisView } from '../charts/model';
import { findGaps } from '../charts/slots';
import { getEpisodeEndTime } from '../log/episodeTimes';
import type { Period } from './period';

/** Most recoveries take seconds and a few take many minutes, so the axis is logarithmic. */
const SYMLOG_CONSTANT_SEC = 10;
const MIN_AXIS_END_SEC = 180;
const MAX_AXIS_END_SEC = 1800;
const TICKS_SEC = [0, 15, 60, MIN_AXIS_END_SEC, 600, MAX_AXIS_END_SEC];
/** The axis covers this part of the episodes. Longer ones are drawn at its end. */
const COVERED_QUANTILE = 0.98;

/** `y` is `peakRecoverySec`. */
interface EpisodePoint extends Point, Pick<RecoveryEpisode, 'peakBpm'> {
  time: ZonedTime;
}

export interface RecoveryView extends ChartView {
  keyFigure: string;
  points: EpisodePoint[];
  /** The rolling median of each day; null where the line has a gap. */
  mediansSec: (number | null)[];
}

function listEpisodePoints({ days }: Period): EpisodePoint[] {
  return days.flatMap((day, dayIndex) =>
    (day?.episodes ?? []).map((episode) => {
      const time = getEpisodeEndTime(episode);
      const x = dayIndex + getTimeOfDayMs(time) / MS_PER_DAY;
      return { x, y: episode.peakRecoverySec, time, peakBpm: episode.peakBpm };
    }),
  );
}

function createValueAxis(
  durationsSec: number[],
  mediansSec: number[],
  { t, formatSeconds }: Localizer,
): ValueAxisView {
  const coveredSec = Math.max(
    MIN_AXIS_END_SEC,
    quantile(durationsSec, COVERED_QUANTILE) ?? 0,
    ...mediansSec,
  );
  const endSec = TICKS_SEC.find((tickSec) => tickSec >= coveredSec) ?? MAX_AXIS_END_SEC;
  const hasOutliers = durationsSec.some((durationSec) => durationSec > endSec);
  const formatTick = (value: number) =>
    value === endSec && hasOutliers
      ? t('trends.recovery.minutesOrMore', { count: value / SEC_PER_MIN })
      : formatSeconds(value);

  return {
    range: { min: 0, max: endSec },
    ticks: TICKS_SEC.filter((value) => value <= endSec).map((value) => ({
      value,
      label: formatTick(value),
    })),
    symlogConstant: SYMLOG_CONSTANT_SEC,
  };
}

function createLegend(hasMedianLine: boolean, { t }: Localizer): LegendEntry[] {
  const entries: LegendEntry[] = [
    { label: t('trends.recovery.episodeLegend'), symbol: 'circle', color: 'info' },
  ];
  if (!hasMedianLine) return entries;
  return [...entries, { label: t('trends.recovery.medianLegend'), symbol: 'line', color: 'info' }];
}

/** Returns null for a period without an episode. */
export function presentRecovery(period: Period, localizer: Localizer): RecoveryView | null {
  const { t, formatSeconds } = localizer;
  const points = listEpisodePoints(period);
  const durationsSec = points.map((point) => point.y);
  const medianSec = median(durationsSec);
  if (medianSec === undefined) return null;

  const mediansSec = period.days.map((day) => day?.rollingMedianSec ?? null);
  const knownMediansSec = mediansSec.filter((value) => value !== null);
  // The median of a single day would be a dot, which looks like another episode.
  const hasMedianLine = knownMediansSec.length > 1;
  return {
    keyFigure: t(points.length === 1 ? 'trends.recovery.single' : 'trends.recovery.median', {
      duration: formatSeconds(medianSec),
    }),
    points,
    mediansSec: hasMedianLine ? mediansSec : [],
    slotCount: period.days.length,
    valueAxis: createValueAxis(durationsSec, knownMediansSec, localizer),
    gaps: findGaps(period.days),
    legend: createLegend(hasMedianLine, localizer),
    spokenSummary: t('trends.recovery.summary', {
      count: points.length,
      shortest: formatSeconds(min(durationsSec) ?? medianSec),
      longest: formatSeconds(max(durationsSec) ?? medianSec),
      firstMedian: formatSeconds(knownMediansSec[0] ?? medianSec),
      lastMedian: formatSeconds(knownMediansSec.at(-1) ?? medianSec),
    }),
  };
}

/** A rolling median without an episode in `period` comes from episodes before it. */
export function formatEmptyRecoveryTitle({ days }: Period, { t }: Localizer): string {
  const hasEarlierEpisode = days.some((day) => day !== null && day.rollingMedianSec !== null);
  return t(hasEarlierEpisode ? 'trends.recovery.emptyPeriodTitle' : 'trends.recovery.emptyTitle');
}
