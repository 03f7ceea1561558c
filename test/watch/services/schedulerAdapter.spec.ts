import { createEmitter } from '~/services/platform/emitter';
import { createScheduler } from '~watch/services/schedulerAdapter';
import type { NativeInput } from '../../../watch/modules/monitor-service';

function setUpScheduler() {
  const monitorService = { setDeadline: jest.fn() };
  const inputs = createEmitter<NativeInput>();
  return { monitorService, inputs, scheduler: createScheduler(monitorService, inputs.subscribe) };
}

describe('createScheduler', () => {
  it.each([120_000, null])('passes the deadline %s to the module', (monotonicMs) => {
    const { monitorService, scheduler } = setUpScheduler();

    scheduler.setDeadline(monotonicMs);

    expect(monitorService.setDeadline).toHaveBeenCalledWith(monotonicMs);
  });

  it.each([
    ['deadline', 1],
    ['heartbeat', 1],
    ['clockChange', 0],
  ] as const)('calls the handler for a %s input %i times', (type, expectedCallCount) => {
    const { inputs, scheduler } = setUpScheduler();
    const handler = jest.fn();
    scheduler.onDeadline(handler);

    inputs.emit({ type });

    expect(handler).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('throws an error of the module, so that the deadline does not count as set', () => {
    const { monitorService, scheduler } = setUpScheduler();
    monitorService.setDeadline.mockImplementation(() => {
      throw new Error('The app context has been lost');
    });

    expect(() => scheduler.setDeadline(1000)).toThrow('The app context has been lost');
  });
});
