export type Unsubscribe = () => void;

/** Registers `handler` and returns the function that removes it. */
export type Subscribe<T = void> = (handler: (value: T) => void) => Unsubscribe;

interface Emitter<T> {
  subscribe: Subscribe<T>;
  emit: (value: T) => void;
}

export function createEmitter<T = void>(): Emitter<T> {
  const handlers = new Set<(value: T) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit(value) {
      handlers.forEach((handler) => handler(value));
    },
  };
}
