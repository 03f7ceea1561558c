import { createEmitter } from '~/services/platform/emitter';
import type {
  AlertNotification,
  NotificationAction,
  NotificationText,
} from '~watch/services/notifications';

export function createFakeNotifications() {
  const actions = createEmitter<NotificationAction>();
  let alert: AlertNotification | null = null;
  let notice: NotificationText | null = null;
  let noticeCount = 0;

  return {
    showAlert: (notification: AlertNotification) => {
      alert = notification;
    },
    dismissAlert: () => {
      alert = null;
    },
    showNotice: (text: NotificationText) => {
      notice = text;
      noticeCount += 1;
    },
    dismissNotice: () => {
      notice = null;
    },
    onAction: actions.subscribe,
    pressAction: actions.emit,
    getAlert: () => alert,
    getNotice: () => notice,
    getNoticeCount: () => noticeCount,
  };
}
