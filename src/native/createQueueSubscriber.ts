import type {Unsubscribe} from '../device/Observable';

interface NativeQueue<Item> {
  takeItems(): Item[];
  subscribe(onQueued: () => void): Unsubscribe;
}

/** Delivers each item to every current listener. With no listener, items wait in the queue. */
export function createQueueSubscriber<Item>(queue: NativeQueue<Item>) {
  const listeners = new Set<(item: Item) => void>();

  function deliverItems() {
    if (listeners.size === 0) {
      return;
    }
    queue.takeItems().forEach(item => listeners.forEach(listener => listener(item)));
  }

  return (listener: (item: Item) => void): Unsubscribe => {
    listeners.add(listener);
    const unsubscribe = queue.subscribe(deliverItems);
    // Deferred, so that the caller has finished its setup before a waiting item arrives.
    Promise.resolve().then(deliverItems);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  };
}
