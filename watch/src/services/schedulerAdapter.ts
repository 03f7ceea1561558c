import type { Subscribe } from '~/services/platform/emitter';
import type { Scheduler } from '~/services/platform/scheduler';
import type { MonitorServiceModule, NativeInput } from '../../modules/monitor-service';

export function createScheduler(
  monitorService: Pick<MonitorServiceModule, 'setDeadline'>,
  onInput: Subscribe<NativeInput>,
): Scheduler {
  return {
    setDeadline: (monotonicMs) => monitorService.setDeadline(monotonicMs),
    onDeadline: (handler) =>
      onInput((input) => {
        // The handler sets the next deadline, so a heartbeat recovers from one that was lost.
        if (input.type === 'deadline' || input.type === 'heartbeat') handler();
      }),
  };
}
