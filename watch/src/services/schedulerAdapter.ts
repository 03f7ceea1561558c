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
        if (input.type === 'deadline') handler();
      }),
  };
}
