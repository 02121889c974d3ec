import type {Runtime} from '../runtime';

const queues = new WeakMap<Runtime, Promise<unknown>>();

/**
 * Starts `task` once the runtime's earlier profile tasks have ended, so that two applies never
 * interleave their writes and two catch-ups never see the same occurrence as due.
 */
export function runExclusive<Result>(
  runtime: Runtime,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (queues.get(runtime) ?? Promise.resolve()).then(task);
  queues.set(
    runtime,
    result.catch(() => {}),
  );
  return result;
}
