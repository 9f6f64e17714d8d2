import type { Unsubscribe } from '../../src/platform/subscription';

export function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (value: Value) => [...listeners].forEach(listener => listener(value)),
    countListeners: () => listeners.size,
  };
}
