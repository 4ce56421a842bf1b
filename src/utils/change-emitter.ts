import { createEventEmitter, type Unsubscribe } from './event-emitter';

export type Subscribe = (listener: () => void) => Unsubscribe;

export type ChangeEmitter = { subscribe: Subscribe; emitChange: () => void };

/** Creates an emitter without a payload, whose `subscribe` can be passed to `useSyncExternalStore`. */
export function createChangeEmitter(): ChangeEmitter {
  const { addListener, emit } = createEventEmitter();
  return { subscribe: addListener, emitChange: emit };
}
