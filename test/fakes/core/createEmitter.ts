import type {Unsubscribe} from '../../../src/device/Observable';

export interface Emitter<Payload> {
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
  emit(payload: Payload): void;
}

/** Calls its listeners before `emit` returns. It connects the parts of the fake phone. */
export function createSyncEmitter<Payload = void>(): Emitter<Payload> {
  return createEmitter(deliver => deliver());
}

/** Calls its listeners in a microtask. Like a native event, it never reaches a later subscriber. */
export function createAsyncEmitter<Payload = void>(): Emitter<Payload> {
  return createEmitter(deliver => Promise.resolve().then(deliver));
}

function createEmitter<Payload>(schedule: (deliver: () => void) => void): Emitter<Payload> {
  const subscriptions = new Set<{listener: (payload: Payload) => void}>();
  return {
    subscribe(listener) {
      const subscription = {listener};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emit(payload) {
      for (const subscription of [...subscriptions]) {
        schedule(() => subscriptions.has(subscription) && subscription.listener(payload));
      }
    },
  };
}
