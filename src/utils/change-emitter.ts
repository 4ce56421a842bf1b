export type Unsubscribe = () => void;
export type Subscribe = (listener: () => void) => Unsubscribe;

export type ChangeEmitter = { subscribe: Subscribe; emitChange: () => void };

/** Creates a listener list whose `subscribe` has the signature that `useSyncExternalStore` expects. */
export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitChange() {
      listeners.forEach((listener) => listener());
    },
  };
}
