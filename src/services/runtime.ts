import {addTimeouts} from '../device/addTimeouts';
import type {Device} from '../device/Device';
import {createUserDataStorage, type LoadResult} from '../storage/userDataStorage';
import {createDataStore, type DataStore} from '../store/dataStore';
import {createDeviceStores, type DeviceStores} from '../store/deviceStore';
import {createRecorderStore, type RecorderStore} from './recorder/recorderStore';

/** What the app, the panel and the headless task share. A process has one. */
export interface Runtime extends DeviceStores, Omit<LoadResult, 'data'> {
  device: Device;
  dataStore: DataStore;
  recorderStore: RecorderStore;
}

export function createRuntime(rawDevice: Device): Runtime {
  const device: Device = addTimeouts({
    ...rawDevice,
    haptics: {
      async perform(effect) {
        if (dataStore.getState().settings.hapticsEnabled) {
          await rawDevice.haptics.perform(effect);
        }
      },
    },
  });
  const storage = createUserDataStorage(device.keyValueStore);
  const {data, ...quarantine} = storage.load();
  const dataStore = createDataStore(storage, data);
  return {
    device,
    dataStore,
    recorderStore: createRecorderStore(),
    ...createDeviceStores(device),
    ...quarantine,
  };
}
