import { createEmitter } from '~/services/platform/emitter';
import { createNotifications } from '~watch/services/notificationsAdapter';
import type { NativeInput } from '../../../watch/modules/monitor-service';

const NOTICE = { title: 'No reading', body: 'Check the fit of your watch.' };
const ALERT = { title: 'Time to rest', body: '108 bpm', snoozeLabel: 'Snooze', stopLabel: 'Stop' };

function setUpNotifications() {
  const monitorService = {
    showAlert: jest.fn(),
    dismissAlert: jest.fn(),
    showNotice: jest.fn(),
    dismissNotice: jest.fn(),
  };
  const inputs = createEmitter<NativeInput>();
  const notifications = createNotifications(monitorService, inputs.subscribe);
  return { monitorService, inputs, notifications };
}

describe('createNotifications', () => {
  it('posts an alert with its button labels', () => {
    const { monitorService, notifications } = setUpNotifications();

    notifications.showAlert(ALERT);

    expect(monitorService.showAlert).toHaveBeenCalledWith(ALERT);
  });

  it('posts a notice', () => {
    const { monitorService, notifications } = setUpNotifications();

    notifications.showNotice(NOTICE);

    expect(monitorService.showNotice).toHaveBeenCalledWith(NOTICE);
  });

  it.each(['dismissAlert', 'dismissNotice'] as const)('passes %s to the module', (functionName) => {
    const { monitorService, notifications } = setUpNotifications();

    notifications[functionName]();

    expect(monitorService[functionName]).toHaveBeenCalledTimes(1);
  });

  it.each<[NativeInput, string[]]>([
    [{ type: 'alertAction', action: 'snooze' }, ['snooze']],
    [{ type: 'alertAction', action: 'stop' }, ['stop']],
    [{ type: 'deadline' }, []],
  ])('reports the input %j as the actions %j', (input, expectedActions) => {
    const { inputs, notifications } = setUpNotifications();
    const actions: string[] = [];
    notifications.onAction((action) => actions.push(action));

    inputs.emit(input);

    expect(actions).toStrictEqual(expectedActions);
  });

  it('throws an error of the module, so that the alert does not count as posted', () => {
    const { monitorService, notifications } = setUpNotifications();
    monitorService.showAlert.mockImplementation(() => {
      throw new Error('DeadSystemException');
    });

    expect(() => notifications.showAlert(ALERT)).toThrow('DeadSystemException');
  });
});
