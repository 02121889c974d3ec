import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type PermissionAnswer = 'granted' | 'denied' | 'blocked';

type Grants = {
  overlay: boolean;
  batteryExemption: boolean;
  writeSettings: boolean;
  dndAccess: boolean;
  notifications: boolean;
  notificationAccess: boolean;
  accessibility: boolean;
  exactAlarms: boolean;
  usageAccess: boolean;
  microphone: boolean;
  camera: boolean;
  bluetooth: boolean;
  storage: boolean;
};

export interface Spec extends TurboModule {
  getState(): Promise<Grants>;
  request(key: string): Promise<PermissionAnswer>;
  readonly onChanged: CodegenTypes.EventEmitter<Grants>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightPermissions');
