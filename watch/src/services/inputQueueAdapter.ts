import { createEmitter, type Subscribe } from '~/services/platform/emitter';
import type { Logger } from '~/services/platform/logger';
import type { MonitorServiceModule, NativeInput } from '../../modules/monitor-service';

interface InputQueue {
  onInput: Subscribe<NativeInput>;
  /** Starts the delivery of the queued inputs. Call it once the runtime has subscribed. */
  startDelivery: () => void;
}

/** Receives every input of the monitor service in order, and acknowledges it once it is handled. */
export function createInputQueue(
  monitorService: Pick<MonitorServiceModule, 'addListener' | 'startInputs' | 'acknowledgeInput'>,
  logger: Logger,
): InputQueue {
  const inputs = createEmitter<NativeInput>();

  monitorService.addListener('onInput', ({ sequence, input }) => {
    try {
      inputs.emit(input);
      monitorService.acknowledgeInput(sequence);
    } catch (error) {
      // Unless a later input is acknowledged, the watchdog restarts the app.
      logger.logError(`Handling of input ${input.type} failed`, error);
    }
  });

  return { onInput: inputs.subscribe, startDelivery: () => monitorService.startInputs() };
}
