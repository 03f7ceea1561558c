import { createInputQueue } from '~watch/services/inputQueueAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';
import { createFakeEventModule } from '../../support/createFakeEventModule';

const DEADLINE_EVENT = { sequence: 7, input: { type: 'deadline' } };

function setUpQueue() {
  const monitorService = {
    ...createFakeEventModule(),
    startInputs: jest.fn(),
    acknowledgeInput: jest.fn(),
  };
  const logger = createFakeLogger();
  return { monitorService, logger, queue: createInputQueue(monitorService, logger) };
}

function throwError(): never {
  throw new Error('Handler failed');
}

describe('createInputQueue', () => {
  it('leaves inputs in the native queue until delivery is started', () => {
    const { monitorService } = setUpQueue();

    expect(monitorService.startInputs).not.toHaveBeenCalled();
  });

  it('passes queued inputs to the handler when delivery starts', () => {
    const { monitorService, queue } = setUpQueue();
    const handler = jest.fn();
    queue.onInput(handler);
    monitorService.startInputs.mockImplementation(() =>
      monitorService.sendEvent('onInput', DEADLINE_EVENT),
    );

    queue.startDelivery();

    expect(handler.mock.calls).toEqual([[{ type: 'deadline' }]]);
  });

  it('acknowledges an input only after its handler has run', () => {
    const { monitorService, queue } = setUpQueue();
    const calls: string[] = [];
    queue.onInput(() => calls.push('handle'));
    monitorService.acknowledgeInput.mockImplementation((sequence) =>
      calls.push(`acknowledge ${sequence}`),
    );

    monitorService.sendEvent('onInput', DEADLINE_EVENT);

    expect(calls).toEqual(['handle', 'acknowledge 7']);
  });

  it('acknowledges an input that has no handler', () => {
    const { monitorService } = setUpQueue();

    monitorService.sendEvent('onInput', { sequence: 3, input: { type: 'heartbeat' } });

    expect(monitorService.acknowledgeInput).toHaveBeenCalledWith(3);
  });

  it('leaves an input to the watchdog when its handler throws', () => {
    const { monitorService, queue } = setUpQueue();
    queue.onInput(throwError);

    monitorService.sendEvent('onInput', DEADLINE_EVENT);

    expect(monitorService.acknowledgeInput).not.toHaveBeenCalled();
  });

  it('logs the type of an input whose handler throws', () => {
    const { monitorService, queue, logger } = setUpQueue();
    queue.onInput(throwError);

    monitorService.sendEvent('onInput', DEADLINE_EVENT);

    expect(logger.messages).toEqual(['Handling of input deadline failed']);
  });
});
