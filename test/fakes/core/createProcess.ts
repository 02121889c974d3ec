import type {DeviceModules} from '../../../src/device/Device';
import type {Unsubscribe} from '../../../src/device/Observable';
import type {PhoneContext} from './createContext';
import type {Faults} from './createFaults';
import {isQuery, wrapMethods} from './wrapMethods';

export interface DeviceCall {
  moduleName: string;
  methodName: string;
  args: unknown[];
}

/**
 * The device modules as one app process sees them: calls are logged, asynchronous and subject to
 * faults. After `kill`, calls have no effect and never settle.
 */
export function createProcess(
  context: PhoneContext,
  modules: DeviceModules,
  faults: Faults,
  logCall: (call: DeviceCall) => void,
) {
  const subscriptions = new Set<Unsubscribe>();
  let isAlive = true;

  function trackSubscription(unsubscribe: Unsubscribe): Unsubscribe {
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }

  async function runCall(call: DeviceCall, invoke: () => unknown) {
    await faults.intercept(call.moduleName, call.methodName);
    if (!isAlive || isQuery(call.methodName)) {
      return isAlive && invoke();
    }
    try {
      const result = invoke();
      // A call that waits for the user has already changed what the phone shows.
      context.publishChanges();
      return await result;
    } finally {
      context.publishChanges();
    }
  }

  return {
    modules: wrapMethods(modules, (method, moduleName, methodName) => (...args) => {
      if (methodName.startsWith('subscribe')) {
        return isAlive ? trackSubscription(method(...args) as Unsubscribe) : () => {};
      }
      return new Promise((resolve, reject) => {
        if (isAlive) {
          const call = {moduleName, methodName, args};
          logCall(call);
          runCall(call, () => method(...args)).then(
            result => isAlive && resolve(result),
            error => isAlive && reject(error),
          );
        }
      });
    }),
    isAlive: () => isAlive,
    getListenerCount: () => subscriptions.size,
    kill() {
      isAlive = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      subscriptions.clear();
    },
  };
}
