import type { EventType, MonitorEvent, Stored } from '~/domain/records';
import type { Localizer } from '~/i18n/localizer';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const EVENT_STYLES: Record<EventType, { icon: IconName; tone: Tone }> = {
  nudge: { icon: 'notifications-outline', tone: 'warning' },
  alarm: { icon: 'alarm-outline', tone: 'alert' },
  snooze: { icon: 'moon-outline', tone: 'info' },
  resume: { icon: 'pulse', tone: 'info' },
  start: { icon: 'play-outline', tone: 'neutral' },
  stop: { icon: 'stop-outline', tone: 'neutral' },
  below: { icon: 'arrow-down', tone: 'accent' },
};

/** What one row of an event list shows. */
export interface EventRowView {
  id: string;
  label: string;
  icon: IconName;
  tone: Tone;
  time: string;
  /** The second line, such as `97 bpm`. */
  detail: string | null;
}

interface EventView extends EventRowView {
  /** One word, for the watch. */
  shortLabel: string;
  bpm: number | null;
}

export function presentEvent(event: Stored<MonitorEvent>, { t, formatTime }: Localizer): EventView {
  const { id, type, bpm } = event;
  return {
    id,
    label: t(`events.label.${type}`),
    shortLabel: t(`events.shortLabel.${type}`),
    ...EVENT_STYLES[type],
    time: formatTime(event),
    bpm,
    detail: bpm === null ? null : t('common.bpmValue', { bpm }),
  };
}

/** Returns what a screen reader says for a row: `Nudge, 115 bpm, 16:21`. */
export function getSpokenEventLabel({ label, detail, time }: EventRowView): string {
  return [label, detail, time].filter((part) => part !== null).join(', ');
}
