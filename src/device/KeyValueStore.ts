/** Synchronous. Each `set` and `remove` is atomic by itself and may throw when storage is full. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}
