export type Unsubscribe = () => void;

export type AddListener<Event> = (listener: (event: Event) => void) => Unsubscribe;

export type EventEmitter<Event> = { addListener: AddListener<Event>; emit: (event: Event) => void };

export function createEventEmitter<Event = void>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
