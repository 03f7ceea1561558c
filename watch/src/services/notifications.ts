import type { Subscribe } from '~/services/platform/emitter';

export interface NotificationText {
  title: string;
  body: string;
}

/** A tap on it snoozes. It also has a Snooze and a Stop button. */
export interface AlertNotification extends NotificationText {
  snoozeLabel: string;
  stopLabel: string;
}

export type NotificationAction = 'snooze' | 'stop';

/** At most one alert and one notice are shown; a new one replaces the previous one. */
export interface Notifications {
  showAlert: (notification: AlertNotification) => void;
  dismissAlert: () => void;
  /** Shows a problem that keeps Lento from monitoring. A tap opens the app. */
  showNotice: (text: NotificationText) => void;
  dismissNotice: () => void;
  onAction: Subscribe<NotificationAction>;
}
