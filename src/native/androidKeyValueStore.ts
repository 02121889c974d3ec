import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStore} from '../device/KeyValueStore';

export function createAndroidKeyValueStore(): KeyValueStore {
  // By default MMKV discards the whole file when its checksum or length is wrong.
  return createMMKV({id: 'sidelight', recoveryStrategy: 'recover-on-error'});
}
