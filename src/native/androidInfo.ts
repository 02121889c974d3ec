import type {DeviceInfo} from '../device/Device';
import NativeBuildInfo from './specs/NativeBuildInfo';

export function getAndroidInfo(): DeviceInfo {
  return NativeBuildInfo.getInfo();
}
