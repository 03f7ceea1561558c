import { getMaxReadingAgeMs } from '~/domain/monitor/staleness';
import type { Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import { getLocalDate, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { WidgetBody, WidgetContent, WidgetSnapshot } from '~/services/widget/homeWidget';
import {
  presentLiveView,
  STATUS_STYLES,
  type LiveStatus,
  type LiveView,
} from '../monitor/presentation';

export interface WidgetSource {
  /** Null before the watch's first report. */
  monitor: MonitorState | null;
  latestReading: Reading | null;
  settings: Settings;
  lastSyncAt: number | null;
}

function presentCurrentReading(reading: Reading, { t, formatTime }: Localizer): WidgetBody {
  return {
    type: 'reading',
    bpm: String(reading.bpm),
    unit: t('common.bpm'),
    time: t('widget.readingTime', { time: formatTime(reading) }),
  };
}

/** Names the date as well as the time, so that the text stays true without a redraw. */
function presentLastReading(reading: Reading | null, localizer: Localizer): WidgetBody {
  const { t, formatDate, formatTime } = localizer;
  if (reading === null) {
    return { type: 'message', title: t('widget.emptyTitle'), detail: t('widget.emptyDetail') };
  }
  return {
    type: 'message',
    title: t('widget.lastReading', { bpm: reading.bpm }),
    detail: t('widget.lastReadingTime', {
      date: formatDate(getLocalDate(reading), 'short'),
      time: formatTime(reading),
    }),
  };
}

function presentContent(status: LiveStatus, body: WidgetBody, { t }: Localizer): WidgetContent {
  const label = t(`monitor.status.${status}`);
  return {
    status: { label, ...STATUS_STYLES[status] },
    body,
    accessibilityLabel:
      body.type === 'reading'
        ? t('widget.readingLabel', { status: label, ...body })
        : t('widget.messageLabel', { status: label, ...body }),
  };
}

/** Returns when the first part of `view` stops being current, or null if no part ages. */
function getExpiryTs(view: LiveView, source: WidgetSource): number | null {
  const { monitor, settings, lastSyncAt } = source;
  const maxAgeMs = getMaxReadingAgeMs(settings.samplingMode, 'snapshot');
  const expiryTimes: number[] = [];
  if (view.reading) expiryTimes.push(view.reading.ts + maxAgeMs);
  if (view.status === 'snoozed' && monitor?.snoozeUntil) expiryTimes.push(monitor.snoozeUntil);
  if (view.status === 'acquiring' && lastSyncAt) expiryTimes.push(lastSyncAt + maxAgeMs);
  return expiryTimes.length > 0 ? Math.min(...expiryTimes) : null;
}

export function presentWidget(
  source: WidgetSource,
  now: ZonedTime,
  localizer: Localizer,
): WidgetSnapshot {
  const { monitor, latestReading, settings } = source;
  const lastReadingBody = presentLastReading(latestReading, localizer);
  if (monitor === null) {
    return { content: presentContent('off', lastReadingBody, localizer), expiry: null };
  }

  const view = presentLiveView(
    { monitor, latestReading, settings, now, surface: 'snapshot' },
    localizer,
  );
  const body = view.reading ? presentCurrentReading(view.reading, localizer) : lastReadingBody;
  const content = presentContent(view.status, body, localizer);
  const expiresAt = getExpiryTs(view, source);
  if (expiresAt === null) return { content, expiry: null };

  const staleContent = presentContent('stale', lastReadingBody, localizer);
  return { content, expiry: { expiresAt, staleContent } };
}
