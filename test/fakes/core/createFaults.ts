import type {DeviceModules} from '../../../src/device/Device';
import {DeviceError, type DeviceErrorCode} from '../../../src/device/DeviceError';

export type Fault = DeviceErrorCode | 'hang';
type ModuleName = keyof DeviceModules;
type MethodName<Name extends ModuleName> = keyof DeviceModules[Name] & string;

export function createFaults() {
  const interceptors = new Map<string, () => Promise<void>>();

  function addInterceptor(path: string, intercept: () => Promise<void>) {
    interceptors.set(path, intercept);
    return () => {
      interceptors.delete(path);
    };
  }

  const controls = {
    /** Every call fails or hangs, and has no effect, until the returned function is called. */
    inject<Name extends ModuleName>(moduleName: Name, methodName: MethodName<Name>, fault: Fault) {
      const path = `${moduleName}.${methodName}`;
      return addInterceptor(path, () =>
        fault === 'hang'
          ? new Promise(() => {})
          : Promise.reject(new DeviceError(fault, `Injected "${fault}" fault in ${path}`)),
      );
    },
    /** Calls wait, and take effect in order once the returned function is called. */
    hold<Name extends ModuleName>(moduleName: Name, methodName: MethodName<Name>) {
      let resume = () => {};
      const released = new Promise<void>(resolve => (resume = resolve));
      const removeInterceptor = addInterceptor(`${moduleName}.${methodName}`, () => released);
      return () => {
        removeInterceptor();
        resume();
      };
    },
    clear: () => interceptors.clear(),
  };

  return {
    controls,
    intercept: (moduleName: string, methodName: string) =>
      interceptors.get(`${moduleName}.${methodName}`)?.(),
  };
}

export type Faults = ReturnType<typeof createFaults>;
