import type {DeviceInfo} from '../device/Device';
import NativeDeviceInfo from './specs/NativeDeviceInfo';

export function getAndroidInfo(): DeviceInfo {
  return NativeDeviceInfo.getInfo();
}
