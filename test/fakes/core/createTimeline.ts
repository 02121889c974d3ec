import type {PhoneContext} from './createContext';

interface Timer {
  dueElapsedMs: number;
  callback: () => void | Promise<void>;
}

export type CancelTimer = () => void;

/** Monotonic time and the timers that Android would run. Only `advance` moves it. */
export function createTimeline(context: PhoneContext) {
  const timers = new Set<Timer>();
  let elapsedMs = 0;

  function findDueTimer(endElapsedMs: number) {
    return [...timers]
      .filter(timer => timer.dueElapsedMs <= endElapsedMs)
      .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs)[0];
  }

  return {
    getElapsedMs: () => elapsedMs,
    setTimer(delayMs: number, callback: Timer['callback']): CancelTimer {
      const timer = {dueElapsedMs: elapsedMs + delayMs, callback};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    /** Synchronous until a timer starts a headless task, which may set the next timer. */
    async advance(durationMs: number) {
      const endElapsedMs = elapsedMs + durationMs;
      for (let timer = findDueTimer(endElapsedMs); timer; timer = findDueTimer(endElapsedMs)) {
        timers.delete(timer);
        elapsedMs = Math.max(elapsedMs, timer.dueElapsedMs);
        const task = timer.callback();
        context.publishChanges();
        if (task) {
          await task;
        }
      }
      elapsedMs = Math.max(elapsedMs, endElapsedMs);
      context.publishChanges();
    },
  };
}
