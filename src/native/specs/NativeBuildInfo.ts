import {TurboModuleRegistry, type TurboModule} from 'react-native';

type DeviceInfo = {
  apiLevel: number;
  manufacturer: string;
  brand: string;
  appVersion: string;
};

export interface Spec extends TurboModule {
  getInfo(): DeviceInfo;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightBuildInfo');
