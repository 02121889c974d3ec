/** For a background call that nobody waits for and that the next trigger repeats. */
export function ignoreFailure(promise: Promise<unknown>): void {
  promise.catch(() => {});
}
