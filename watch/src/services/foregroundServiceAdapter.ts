import type { Subscribe } from '~/services/platform/emitter';
import type { MonitorServiceModule, NativeInput } from '../../modules/monitor-service';
import type { Display } from './display';
import type { ForegroundService } from './foregroundService';

export function createForegroundService(
  monitorService: Pick<MonitorServiceModule, 'getServiceStatus' | 'startService' | 'stopService'>,
  onInput: Subscribe<NativeInput>,
  display: Pick<Display, 'getScreenState'>,
): ForegroundService {
  const isAppVisible = () => display.getScreenState() !== 'off';
  const startService = () => monitorService.startService(isAppVisible());

  // After "Tap to resume" the screen comes on before JavaScript loads, so no event prompts a retry.
  if (monitorService.getServiceStatus() === 'blocked' && isAppVisible()) startService();

  return {
    getStatus: () => monitorService.getServiceStatus(),
    startService,
    stopService: () => monitorService.stopService(),
    onStatusChange: (handler) =>
      onInput((input) => {
        if (input.type === 'serviceStatus') handler();
      }),
    onClockChange: (handler) =>
      onInput((input) => {
        if (input.type === 'clockChange') handler();
      }),
  };
}
