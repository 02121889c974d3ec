import type {Device, DeviceModules} from './Device';
import {DeviceError} from './DeviceError';

export const DEFAULT_TIMEOUT_MS = 5_000;
export const SLOW_TIMEOUT_MS = 30_000;

type MethodPath = {
  [Name in keyof DeviceModules]: `${Name}.${keyof DeviceModules[Name] & string}`;
}[keyof DeviceModules];

/** These wait for the user, so they have no timeout and no control may block on them. */
const INTERACTIVE_METHODS: ReadonlySet<string> = new Set<MethodPath>([
  'billing.purchase',
  'documents.pickDocument',
  'documents.saveText',
  'homeWidgets.requestAddTile',
  'permissions.request',
  'qrCodes.scanPicture',
  'sharing.shareText',
  'themeImages.pickImage',
]);

/** These wait for the network or for large files. */
const SLOW_MODULES: ReadonlySet<string> = new Set<keyof DeviceModules>([
  'apps',
  'billing',
  'documents',
  'themeImages',
]);

type Method = (...parameters: unknown[]) => Promise<unknown>;

function addTimeout(method: Method, path: string, timeoutMs: number): Method {
  return (...parameters) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new DeviceError('unavailable', `${path} did not answer within ${timeoutMs} ms`));
      }, timeoutMs);
      method(...parameters)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
}

function addModuleTimeouts(moduleName: string, deviceModule: object): object {
  const timeoutMs = SLOW_MODULES.has(moduleName) ? SLOW_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  return Object.fromEntries(
    Object.entries(deviceModule).map(([methodName, method]: [string, Method]) => {
      const path = `${moduleName}.${methodName}`;
      const isExempt = methodName.startsWith('subscribe') || INTERACTIVE_METHODS.has(path);
      return [methodName, isExempt ? method : addTimeout(method, path, timeoutMs)];
    }),
  );
}

/** Makes a call that never answers fail with `unavailable`, so that no control stays busy. */
export function addTimeouts(device: Device): Device {
  const {info, keyValueStore, views, ...modules} = device;
  const modulesWithTimeouts = Object.fromEntries(
    Object.entries(modules).map(([name, deviceModule]) => [
      name,
      addModuleTimeouts(name, deviceModule),
    ]),
  );
  return {...modules, ...modulesWithTimeouts, info, keyValueStore, views};
}
