import type { ScheduleTimer } from '../controller/types';
import type { ExtensionHost } from './types';

export type HostTimers = { scheduleTimer: ScheduleTimer; runTimer: (timerId: number) => void };

/** A bare JavaScriptCore context has no `setTimeout`. A cancelled timer still fires and is ignored. */
export function createHostTimers(host: ExtensionHost): HostTimers {
  const callbacksById = new Map<number, () => void>();
  let nextTimerId = 1;

  return {
    scheduleTimer(callback, delayMs) {
      const timerId = nextTimerId++;
      callbacksById.set(timerId, callback);
      host.scheduleTimer(timerId, delayMs);
      return () => callbacksById.delete(timerId);
    },
    runTimer(timerId) {
      const callback = callbacksById.get(timerId);
      callbacksById.delete(timerId);
      callback?.();
    },
  };
}
