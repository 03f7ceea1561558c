import { isEscalating, type MonitorState } from '~/domain/status';
import type { ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneState } from '~/state/phoneCore';
import {
  presentLiveView,
  STATUS_STYLES,
  type LiveSource,
  type LiveView,
} from '../monitor/presentation';
import { selectDayLimit } from './daySelectors';
import { getMonitoringBlocker } from './monitoringSwitch';

interface LiveReadingSource extends Pick<
  PhoneState,
  'settings' | 'watchStatus' | 'latestReading' | 'connectionStatus'
> {
  dayLimit: number;
}

type PillView = Pick<LiveView, 'icon' | 'label' | 'tone'>;

interface LiveReadingView extends LiveView {
  pills: PillView[];
  headline: string;
  details: string[];
  spokenLabel: string;
  canSnooze: boolean;
}

export function selectLiveReadingSource(state: PhoneState): LiveReadingSource {
  const { settings, watchStatus, latestReading, connectionStatus } = state;
  const dayLimit = selectDayLimit(state);
  return { settings, watchStatus, latestReading, connectionStatus, dayLimit };
}

/** While the watch is not monitoring, the limit comes from the phone's own settings. */
function getMonitorState({ watchStatus, dayLimit }: LiveReadingSource): MonitorState {
  const isMonitoring =
    watchStatus !== null &&
    watchStatus.monitor.phase !== 'off' &&
    getMonitoringBlocker(watchStatus) === null;
  if (isMonitoring) return watchStatus.monitor;
  return {
    phase: 'off',
    aboveSince: null,
    nudgeCount: 0,
    snoozeUntil: null,
    quietUntil: null,
    sensorStatus: 'acquiring',
    effectiveLimit: dayLimit,
    restingBpm: null,
  };
}

/** A sensor status has no timestamp by which to expire, so it is live only while connected. */
function expireSensorStatus(
  view: LiveView,
  { connectionStatus }: LiveReadingSource,
  { t }: Localizer,
): LiveView {
  const isSensorStatus = view.status === 'acquiring' || view.status === 'noReading';
  if (!isSensorStatus || connectionStatus === 'connected') return view;
  return { ...view, ...STATUS_STYLES.stale, status: 'stale', label: t('monitor.status.stale') };
}

function formatLimitDistance(bpm: number, limitBpm: number, { t }: Localizer): string {
  if (bpm === limitBpm) return t('today.headline.atLimit');
  const count = Math.abs(bpm - limitBpm);
  return t(bpm < limitBpm ? 'today.headline.underLimit' : 'today.headline.overLimit', { count });
}

function formatHeadline(
  { status, reading }: LiveView,
  { monitor, latestReading }: LiveSource,
  localizer: Localizer,
): string {
  const { t } = localizer;
  if (status === 'off') {
    return t(latestReading ? 'today.headline.off' : 'today.headline.noReadingYet');
  }
  if (status === 'nudging' || status === 'alarm' || status === 'hysteresis') {
    return t(`today.headline.${status}`);
  }
  if (reading !== null && status !== 'stale') {
    return formatLimitDistance(reading.bpm, monitor.effectiveLimit, localizer);
  }
  if (status === 'stale' || monitor.sensorStatus === 'valid') return t('today.headline.stale');
  return t(`today.headline.${monitor.sensorStatus}`);
}

function formatDetails(
  { status, reading }: LiveView,
  { monitor, latestReading, now }: LiveSource,
  { t, formatAge, formatElapsed }: Localizer,
): string[] {
  const limitBpm = monitor.effectiveLimit;
  const firstLine =
    status === 'noReading' ? t('today.detail.alertsPaused') : t('today.detail.limit', { limitBpm });
  if (latestReading === null) return [firstLine];

  const age = formatAge(now.ts - latestReading.ts);
  if (reading === null) {
    return [firstLine, t('today.detail.lastReading', { bpm: latestReading.bpm, age })];
  }
  if (monitor.aboveSince === null || status === 'hysteresis') {
    return [t('today.detail.limitWithAge', { limitBpm, age })];
  }

  // The watch's clock may be slightly ahead of the phone's.
  const duration = formatElapsed(Math.max(0, now.ts - monitor.aboveSince));
  return [t('today.detail.aboveFor', { limitBpm, duration }), t('today.detail.measured', { age })];
}

/** Quiet time gets a pill of its own while another status takes precedence. */
function listPills(view: LiveView, { t }: Localizer): PillView[] {
  if (view.quietEndTime === null || view.status === 'quiet') return [view];
  return [view, { ...STATUS_STYLES.quiet, label: t('monitor.status.quiet') }];
}

export function presentLiveReading(
  source: LiveReadingSource,
  now: ZonedTime,
  localizer: Localizer,
): LiveReadingView {
  const { settings, latestReading } = source;
  const monitor = getMonitorState(source);
  const liveSource: LiveSource = { monitor, latestReading, settings, now, surface: 'screen' };
  const view = expireSensorStatus(presentLiveView(liveSource, localizer), source, localizer);
  const pills = listPills(view, localizer);
  const headline = formatHeadline(view, liveSource, localizer);
  const details = formatDetails(view, liveSource, localizer);
  const bpmTexts = view.reading ? [localizer.t('common.bpmValue', { bpm: view.reading.bpm })] : [];
  return {
    ...view,
    pills,
    headline,
    details,
    spokenLabel: [...pills.map(({ label }) => label), ...bpmTexts, headline, ...details].join('. '),
    canSnooze: view.reading !== null && isEscalating(monitor.phase),
  };
}
