import type {Apps, InstalledApp} from '../../../src/device/Apps';
import {DeviceError} from '../../../src/device/DeviceError';
import {createApp, createSampleApps} from '../content/apps';
import {createAsyncEmitter} from '../core/createEmitter';
import type {System} from '../system/createSystem';

export function createFakeApps({screen}: System) {
  const apps = new Map(createSampleApps().map(app => [app.packageName, app]));
  const packageChanges = createAsyncEmitter<string>();

  const module: Apps = {
    listApps: async () => [...apps.values()],
    findApp: async packageName => apps.get(packageName) ?? null,
    async launchApp(packageName) {
      if (!apps.has(packageName)) {
        throw new DeviceError('unsupported', `Package "${packageName}" is not installed`);
      }
      screen.show({type: 'app', packageName});
    },
    subscribe: packageChanges.subscribe,
  };

  const controls = {
    getInstalled: () => [...apps.values()],
    install(fields: Parameters<typeof createApp>[0]): InstalledApp {
      const app = createApp(fields);
      apps.set(app.packageName, app);
      packageChanges.emit(app.packageName);
      return app;
    },
    /** Installs "App 0001" and so on without events. Every tenth is a game. */
    installMany(appCount: number) {
      for (let index = 1; index <= appCount; index++) {
        const label = `App ${String(index).padStart(4, '0')}`;
        const app = createApp({label, isGame: index % 10 === 0});
        apps.set(app.packageName, app);
      }
    },
    uninstall(packageName: string) {
      apps.delete(packageName);
      packageChanges.emit(packageName);
    },
  };

  return {module, controls, isInstalled: (packageName: string) => apps.has(packageName)};
}

export type FakeApps = ReturnType<typeof createFakeApps>;
