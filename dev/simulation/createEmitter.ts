import type { Unsubscribe } from "../../src/core/platform/events";

interface Emitter<T> {
  addListener: (listener: (value: T) => void) => Unsubscribe;
  emit: (value: T) => void;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}
