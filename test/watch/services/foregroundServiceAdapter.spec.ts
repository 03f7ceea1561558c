import { createEmitter } from '~/services/platform/emitter';
import type { ScreenState } from '~watch/services/display';
import type { ServiceStatus } from '~watch/services/foregroundService';
import { createForegroundService } from '~watch/services/foregroundServiceAdapter';
import type { NativeInput } from '../../../watch/modules/monitor-service';

function setUpService(status: ServiceStatus, screenState: ScreenState = 'off') {
  const monitorService = {
    getServiceStatus: jest.fn(() => status),
    startService: jest.fn(),
    stopService: jest.fn(),
  };
  const inputs = createEmitter<NativeInput>();
  const display = { getScreenState: () => screenState };
  const service = createForegroundService(monitorService, inputs.subscribe, display);
  return { monitorService, inputs, service };
}

describe('createForegroundService', () => {
  it.each([
    ['on', true],
    ['ambient', true],
    ['off', false],
  ] as const)('starts with the screen %s and isAppVisible %s', (screenState, isAppVisible) => {
    const { monitorService, service } = setUpService('stopped', screenState);

    service.startService();

    expect(monitorService.startService.mock.calls).toEqual([[isAppVisible]]);
  });

  it('retries a blocked start when the app was opened before JavaScript loaded', () => {
    const { monitorService } = setUpService('blocked', 'on');

    expect(monitorService.startService.mock.calls).toEqual([[true]]);
  });

  it('leaves a blocked start alone when JavaScript loads without a screen', () => {
    const { monitorService } = setUpService('blocked', 'off');

    expect(monitorService.startService).not.toHaveBeenCalled();
  });

  it('reads the current status from the module', () => {
    const { monitorService, service } = setUpService('running');

    monitorService.getServiceStatus.mockReturnValue('blocked');

    expect(service.getStatus()).toBe('blocked');
  });

  it('stops the service', () => {
    const { monitorService, service } = setUpService('running');

    service.stopService();

    expect(monitorService.stopService).toHaveBeenCalledTimes(1);
  });

  it.each(['serviceStatus', 'clockChange'] as const)(
    'passes a %s input only to its own handler',
    (type) => {
      const { inputs, service } = setUpService('running');
      const calledHandlers: string[] = [];
      service.onStatusChange(() => calledHandlers.push('serviceStatus'));
      service.onClockChange(() => calledHandlers.push('clockChange'));

      inputs.emit({ type });

      expect(calledHandlers).toEqual([type]);
    },
  );

  it('throws an error of the module instead of reporting a start', () => {
    const { monitorService, service } = setUpService('stopped');
    monitorService.startService.mockImplementation(() => {
      throw new Error('SecurityException');
    });

    expect(() => service.startService()).toThrow('SecurityException');
  });
});
