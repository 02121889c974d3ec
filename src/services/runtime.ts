import {addTimeouts} from '../device/addTimeouts';
import type {Device} from '../device/Device';
import {createUserDataStorage, type LoadResult} from '../storage/userDataStorage';
import {createDataStore, type DataStore} from '../store/dataStore';
import {createDeviceStores, type DeviceStores} from '../store/deviceStore';
import {coalesceWrites} from './handle/coalesceWrites';
import {createPurchaseStore, type PurchaseStore} from './pro/purchaseStore';
import {createRecorderStore, type RecorderStore} from './recorder/recorderStore';

/** What the app, the panel and the headless task share. A process has one. */
export interface Runtime extends DeviceStores, Omit<LoadResult, 'data'> {
  device: Device;
  dataStore: DataStore;
  purchaseStore: PurchaseStore;
  recorderStore: RecorderStore;
}

export function createRuntime(rawDevice: Device): Runtime {
  const timedDevice = addTimeouts({
    ...rawDevice,
    haptics: {
      async perform(effect) {
        if (dataStore.getState().settings.hapticsEnabled) {
          await rawDevice.haptics.perform(effect);
        }
      },
    },
  });
  // A slider drag configures the handle faster than Android can move its window.
  const configureHandle = coalesceWrites(timedDevice.overlay.configureHandle);
  const device: Device = {...timedDevice, overlay: {...timedDevice.overlay, configureHandle}};
  const storage = createUserDataStorage(device.keyValueStore);
  const {data, ...quarantine} = storage.load();
  const dataStore = createDataStore(storage, data);
  return {
    device,
    dataStore,
    purchaseStore: createPurchaseStore(),
    recorderStore: createRecorderStore(),
    ...createDeviceStores(device),
    ...quarantine,
  };
}
