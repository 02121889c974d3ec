const FRAME_MS = 16;

/**
 * Wall time includes other processes, and the process's CPU time includes V8's helper threads.
 * Both exceed this thread's CPU time, which Node 20 does not report, so the smaller is the closer.
 */
export function measureCpuMs(run) {
  const startUsage = process.cpuUsage();
  const startMs = performance.now();
  run();
  const wallMs = performance.now() - startMs;
  const {user, system} = process.cpuUsage(startUsage);
  return Math.min(wallMs, (user + system) / 1000);
}

/**
 * The JavaScript thread's task queue and timers, in simulated time. A script task is timed together
 * with its microtasks. A native task stands for work on another thread and is not timed.
 */
export function createEventLoop(runMicrotasks) {
  const tasks = [];
  const timers = new Map();
  const totals = {scriptMs: 0, firedTimerCount: 0};
  let elapsedMs = 0;
  let lastTimerId = 0;

  function runNative(task) {
    const result = task();
    runMicrotasks();
    return result;
  }

  function runScript(task) {
    totals.scriptMs += measureCpuMs(() => runNative(task));
  }

  function runTasks(shouldStop = () => false) {
    while (tasks.length > 0 && !shouldStop()) {
      tasks.shift()();
    }
  }

  function addTimer(callback, delayMs = 0, {repeats = false, isNative = false} = {}) {
    timers.set(++lastTimerId, {callback, delayMs, repeats, isNative, dueMs: elapsedMs + delayMs});
    return lastTimerId;
  }

  function findDueTimer(endMs) {
    return [...timers]
      .filter(([, timer]) => timer.dueMs <= endMs)
      .sort(([, first], [, second]) => first.dueMs - second.dueMs)[0];
  }

  /** Runs every queued task, and every timer that is due within `durationMs`. */
  function advance(durationMs) {
    const endMs = elapsedMs + durationMs;
    runTasks();
    for (let entry = findDueTimer(endMs); entry; entry = findDueTimer(endMs)) {
      const [id, timer] = entry;
      elapsedMs = timer.dueMs;
      timer.dueMs += timer.delayMs;
      if (!timer.repeats) {
        timers.delete(id);
      }
      totals.firedTimerCount += timer.isNative ? 0 : 1;
      runScript(timer.callback);
      runTasks();
    }
    elapsedMs = endMs;
  }

  const clearTimer = id => timers.delete(id);
  return {
    totals,
    advance,
    runTasks,
    runNative,
    postScript: task => tasks.push(() => runScript(task)),
    postNative: task => tasks.push(() => runNative(task)),
    /** Calls back into the script without a JavaScript timer, as a native animation does. */
    setNativeTimer: (callback, delayMs) => addTimer(callback, delayMs, {isNative: true}),
    getElapsedMs: () => elapsedMs,
    getPendingTimerCount: () => [...timers.values()].filter(timer => !timer.isNative).length,
    globals: {
      setTimeout: (callback, delayMs) => addTimer(callback, delayMs),
      setInterval: (callback, delayMs) => addTimer(callback, delayMs, {repeats: true}),
      requestAnimationFrame: callback => addTimer(() => callback(elapsedMs), FRAME_MS),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
    },
  };
}
