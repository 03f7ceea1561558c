import { getQuietUntil } from '~/domain/monitor/quietTime';
import type { Settings } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import type { ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneState } from '~/state/phoneCore';
import { getReportedQuietUntil } from '../monitor/presentation';
import { formatQuietEnd } from '../monitor/quietTime';
import { presentReducedLimit } from '../monitor/reducedLimit';
import { selectRestingBpm } from './daySelectors';

export interface QuickControlView {
  /** `pending` lasts from a change on the phone until the watch confirms it. */
  status: 'off' | 'on' | 'pending';
  detail: string;
}

interface QuietControlSource {
  settings: Settings;
  hasPendingSettings: boolean;
  monitor: MonitorState | null;
}

export function selectQuietControlSource(state: PhoneState): QuietControlSource {
  const { settings, hasPendingSettings, watchStatus } = state;
  return { settings, hasPendingSettings, monitor: watchStatus?.monitor ?? null };
}

export function presentQuietControl(
  { settings, hasPendingSettings, monitor }: QuietControlSource,
  now: ZonedTime,
  localizer: Localizer,
): QuickControlView {
  const { t } = localizer;
  const quietUntil = getQuietUntil(settings, now);
  const reportedQuietUntil = monitor && getReportedQuietUntil(monitor, now);
  if (hasPendingSettings && quietUntil !== reportedQuietUntil) {
    return { status: 'pending', detail: t('today.changePending') };
  }

  const time = formatQuietEnd(quietUntil, now, localizer);
  if (time === null) return { status: 'off', detail: t('today.quiet.off') };
  return { status: 'on', detail: t('today.quiet.on', { time }) };
}

export function presentReducedLimitControl(
  state: PhoneState,
  localizer: Localizer,
): QuickControlView {
  const { settings, hasPendingSettings, watchStatus } = state;
  const { date, summary } = state.today;
  const source = { settings, date, restingBpm: selectRestingBpm(state) };
  const { isOn, detail, limitBpm, budgetMin } = presentReducedLimit(source, localizer);
  // The watch sends no summary for a day that it has not monitored yet.
  const isReportedOn = summary
    ? summary.limitBpm === limitBpm && summary.budgetMin === budgetMin
    : watchStatus?.monitor.effectiveLimit === limitBpm;
  if (hasPendingSettings && isOn !== isReportedOn) {
    return { status: 'pending', detail: localizer.t('today.changePending') };
  }
  return { status: isOn ? 'on' : 'off', detail };
}
