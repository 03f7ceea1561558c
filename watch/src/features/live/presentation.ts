import { MS_PER_SEC, type ZonedTime } from '~/domain/time';
import { presentLiveView, type LiveView } from '~/features/monitor/presentation';
import type { Localizer } from '~/i18n/localizer';
import type { WatchState } from '../../state/watchRuntime';

/** A younger reading is shown without its age, so that a short pause of the sensor goes unseen. */
const MIN_SHOWN_AGE_MS = 15 * MS_PER_SEC;

type ReadoutSource = Pick<WatchState, 'monitor' | 'latestReading' | 'settings' | 'isStartBlocked'>;

interface Readout extends LiveView {
  /** The line under the heart rate. */
  detail: string;
}

/** The line above the label already says "Quiet", so the label of that status gives its end. */
function getDialLabel({ status, label, quietEndTime }: LiveView, { t }: Localizer): string {
  if (status !== 'quiet' || quietEndTime === null) return label;
  return t('monitor.quiet.endTime', { time: quietEndTime });
}

export function presentReadout(
  source: ReadoutSource,
  now: ZonedTime,
  localizer: Localizer,
): Readout {
  const { t, formatAge } = localizer;
  const liveView = presentLiveView({ ...source, now, surface: 'screen' }, localizer);
  const view = { ...liveView, label: getDialLabel(liveView, localizer) };
  if (source.isStartBlocked) return { ...view, detail: t('watch.live.startBlocked') };
  if (view.status === 'snoozed' && view.reading === null) {
    return { ...view, detail: t('monitor.status.noReading') };
  }

  const limit = source.monitor.effectiveLimit;
  const ageMs = view.reading === null ? 0 : now.ts - view.reading.ts;
  if (ageMs < MIN_SHOWN_AGE_MS) return { ...view, detail: t('watch.live.limit', { limit }) };
  return { ...view, detail: t('watch.live.limitWithAge', { age: formatAge(ageMs), limit }) };
}
