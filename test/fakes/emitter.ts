export function createEmitter<Arguments extends unknown[]>() {
  const listeners = new Set<(...args: Arguments) => unknown>();
  return {
    listeners,
    subscribe(listener: (...args: Arguments) => unknown) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Calls the listeners synchronously, and resolves when their promises do. */
    async emit(...args: Arguments) {
      await Promise.all([...listeners].map(listener => listener(...args)));
    },
  };
}

/** Holds values that precede the first listener, as on a cold start. */
export function createBufferedEmitter<Value>() {
  const emitter = createEmitter<[Value]>();
  const bufferedValues: Value[] = [];
  return {
    subscribe(listener: (value: Value) => void) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return unsubscribe;
    },
    emit(value: Value) {
      if (emitter.listeners.size === 0) {
        bufferedValues.push(value);
      }
      emitter.emit(value);
    },
  };
}
