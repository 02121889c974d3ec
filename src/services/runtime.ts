import {addTimeouts} from '../device/addTimeouts';
import type {Device} from '../device/Device';
import {createUserDataStorage, type LoadResult} from '../storage/userDataStorage';
import {createDataStore, type DataStore} from '../store/dataStore';
import {createDeviceStores, type DeviceStores} from '../store/deviceStore';
import {addWindowWriteRetries} from './addWindowWriteRetries';
import {createPurchaseStore, type PurchaseStore} from './pro/purchaseStore';
import {type AlarmStore, createAlarmStore} from './profiles/alarmStore';
import {createRecorderStore, type RecorderStore} from './recorder/recorderStore';

/** What the app, the panel and the headless task share. A process has one. */
export interface Runtime extends DeviceStores, Omit<LoadResult, 'data'> {
  device: Device;
  dataStore: DataStore;
  alarmStore: AlarmStore;
  purchaseStore: PurchaseStore;
  recorderStore: RecorderStore;
  /** The keys of the unreadable records that the user has not acknowledged yet. */
  readonly quarantinedKeys: readonly string[];
  acknowledgeQuarantine(): void;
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
  const deviceStores = createDeviceStores(timedDevice);
  const storage = createUserDataStorage(rawDevice.keyValueStore);
  const {data, quarantinedTexts} = storage.load();
  const dataStore = createDataStore(storage, data);

  return {
    device: addWindowWriteRetries(timedDevice, deviceStores.deviceStore),
    dataStore,
    alarmStore: createAlarmStore(),
    purchaseStore: createPurchaseStore(),
    recorderStore: createRecorderStore(),
    ...deviceStores,
    quarantinedTexts,
    get quarantinedKeys() {
      return storage.getQuarantinedKeys();
    },
    acknowledgeQuarantine: storage.acknowledgeQuarantine,
  };
}
