import {createTaskQueue, type TaskQueue} from '../../store/createTaskQueue';
import type {Runtime} from '../runtime';

const queues = new WeakMap<Runtime, TaskQueue>();

/**
 * Starts `task` once the runtime's earlier profile tasks have ended, so that two applies never
 * interleave their writes and two catch-ups never see the same occurrence as due.
 */
export function runExclusive<Result>(
  runtime: Runtime,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueue = queues.get(runtime) ?? createTaskQueue();
  queues.set(runtime, enqueue);
  return enqueue(task);
}
