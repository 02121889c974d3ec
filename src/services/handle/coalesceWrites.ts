/**
 * Runs one `write` at a time. Of the values that arrive meanwhile, only the last is written, and
 * their promises all settle with that write.
 */
export function coalesceWrites<Value>(
  write: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  let latestValue: Value;
  let queuedWrite: Promise<void> | null = null;
  let queueEnd = Promise.resolve();

  return value => {
    latestValue = value;
    if (!queuedWrite) {
      queuedWrite = queueEnd.then(() => {
        queuedWrite = null;
        return write(latestValue);
      });
      queueEnd = queuedWrite.catch(() => {});
    }
    return queuedWrite;
  };
}
