import type { Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { MonitorState } from '~/domain/status';
import { getLocalDate, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { WidgetBody, WidgetContent, WidgetSnapshot } from '~/services/widget/homeWidget';
import {
  presentLiveView,
  STATUS_STYLES,
  type LiveSource,
  type LiveStatus,
  type LiveView,
} from '../monitor/presentation';
import { getSnapshotValidity } from '../monitor/snapshotValidity';

type WidgetStatus = WidgetContent['status'];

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

function presentStatus(status: LiveStatus, { t }: Localizer): WidgetStatus {
  return { label: t(`monitor.status.${status}`), ...STATUS_STYLES[status] };
}

/** The widget has one status pill, so in quiet time another status shares it. */
function presentLiveStatus(view: LiveView, localizer: Localizer): WidgetStatus {
  const { t } = localizer;
  if (view.quietEndTime === null) return presentStatus(view.status, localizer);
  const label =
    view.status === 'quiet'
      ? t('widget.quietUntil', { time: view.quietEndTime })
      : t('widget.statusWithQuiet', { status: view.label });
  return { label, ...STATUS_STYLES.quiet };
}

function presentContent(status: WidgetStatus, body: WidgetBody, { t }: Localizer): WidgetContent {
  const { label } = status;
  return {
    status,
    body,
    accessibilityLabel:
      body.type === 'reading'
        ? t('widget.readingLabel', { status: label, ...body })
        : t('widget.messageLabel', { status: label, ...body }),
  };
}

export function presentWidget(
  source: WidgetSource,
  now: ZonedTime,
  localizer: Localizer,
): WidgetSnapshot {
  const { monitor, latestReading, settings, lastSyncAt } = source;
  const lastReadingBody = presentLastReading(latestReading, localizer);
  if (monitor === null) {
    const content = presentContent(presentStatus('off', localizer), lastReadingBody, localizer);
    return { content, expiry: null };
  }

  const liveSource: LiveSource = { monitor, latestReading, settings, now, surface: 'snapshot' };
  const view = presentLiveView(liveSource, localizer);
  const body = view.reading ? presentCurrentReading(view.reading, localizer) : lastReadingBody;
  const content = presentContent(presentLiveStatus(view, localizer), body, localizer);
  const { validFromTs, expiryTs } = getSnapshotValidity(view, liveSource, lastSyncAt ?? now.ts);
  if (expiryTs === null) return { content, expiry: null };

  const staleStatus = presentStatus('stale', localizer);
  const staleContent = presentContent(staleStatus, lastReadingBody, localizer);
  return { content, expiry: { validFromTs, expiryTs, staleContent } };
}
