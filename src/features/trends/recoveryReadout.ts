import { least } from 'd3-array';
import { getLocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { Point, Readout } from '../charts/model';
import { getSlotCenter } from '../charts/slots';
import type { RecoveryView } from './recovery';

/** Describes one episode: on the day nearest to `touch.x`, the duration nearest to `touch.y`. */
export function presentRecoveryReadout(
  { points, mediansSec, valueAxis }: RecoveryView,
  touch: Point,
  { t, formatDate, formatTime, formatSeconds }: Localizer,
): Readout | null {
  const getDayDistance = ({ x }: Point) => Math.abs(getSlotCenter(Math.floor(x)) - touch.x);
  const getDurationDistance = ({ y }: Point) =>
    Math.abs(Math.min(y, valueAxis.range.max) - touch.y);
  const point = least(
    points,
    (a, b) =>
      getDayDistance(a) - getDayDistance(b) || getDurationDistance(a) - getDurationDistance(b),
  );
  if (point === undefined) return null;

  const { x, y, time, peakBpm } = point;
  const details = [
    t('trends.recovery.episodeTime', {
      date: formatDate(getLocalDate(time), 'long'),
      time: formatTime(time),
    }),
    t('trends.recovery.peak', { bpm: peakBpm }),
  ];
  const medianSec = mediansSec[Math.floor(x)] ?? null;
  const medianDetails =
    medianSec === null
      ? []
      : [t('trends.recovery.rollingMedian', { duration: formatSeconds(medianSec) })];
  return { x, y, value: formatSeconds(y), details: [...details, ...medianDetails] };
}
