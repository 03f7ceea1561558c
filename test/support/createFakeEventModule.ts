import { EventEmitter } from 'node:events';

/** The event API of a native module. `sendEvent` does what Kotlin's function of that name does. */
export function createFakeEventModule() {
  const emitter = new EventEmitter();
  return {
    addListener: jest.fn().mockImplementation((eventName: string, listener: () => void) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    }),
    sendEvent: (eventName: string, event: object = {}) => emitter.emit(eventName, event),
  };
}
