/** Starts `task` once every earlier task has settled, and settles as `task` does. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let queueEnd: Promise<unknown> = Promise.resolve();
  return task => {
    const result = queueEnd.then(task);
    queueEnd = result.catch(() => {});
    return result;
  };
}
