import type { Subscribe } from '~/services/platform/emitter';
import type { MonitorServiceModule, NativeInput } from '../../modules/monitor-service';
import type { Notifications } from './notifications';

export function createNotifications(
  monitorService: Pick<
    MonitorServiceModule,
    'showAlert' | 'dismissAlert' | 'showNotice' | 'dismissNotice'
  >,
  onInput: Subscribe<NativeInput>,
): Notifications {
  return {
    showAlert: (notification) => monitorService.showAlert(notification),
    dismissAlert: () => monitorService.dismissAlert(),
    showNotice: (text) => monitorService.showNotice(text),
    dismissNotice: () => monitorService.dismissNotice(),
    onAction: (handler) =>
      onInput((input) => {
        if (input.type === 'alertAction') handler(input.action);
      }),
  };
}
