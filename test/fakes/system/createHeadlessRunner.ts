import type {HeadlessEvent} from '../../../src/device/HeadlessEvent';

export type HeadlessTask = (event: HeadlessEvent) => Promise<void>;

export function createHeadlessRunner() {
  const runningTasks = new Set<Promise<void>>();
  let task: HeadlessTask | null = null;

  return {
    async run(event: HeadlessEvent) {
      const runningTask = Promise.resolve().then(() => task?.(event));
      runningTasks.add(runningTask);
      await runningTask.finally(() => runningTasks.delete(runningTask));
    },
    /** The handler outlives `killProcess`, so it must read `phone.device` each time it runs. */
    setTask(handler: HeadlessTask | null) {
      task = handler;
    },
    async waitForTasks() {
      await Promise.all(runningTasks);
    },
  };
}

export type HeadlessRunner = ReturnType<typeof createHeadlessRunner>;
