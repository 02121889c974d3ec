import {createTaskQueue} from '../../store/createTaskQueue';

/**
 * Runs one `write` at a time. Of the values that arrive meanwhile, only the last is written, and
 * their promises all settle with that write.
 */
export function coalesceWrites<Value>(
  write: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  const enqueue = createTaskQueue();
  let latestValue: Value;
  let queuedWrite: Promise<void> | null = null;

  return value => {
    latestValue = value;
    if (!queuedWrite) {
      queuedWrite = enqueue(() => {
        queuedWrite = null;
        return write(latestValue);
      });
    }
    return queuedWrite;
  };
}
