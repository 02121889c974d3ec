import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type BatteryState = {
  percent: number;
  isCharging: boolean;
};

export interface Spec extends TurboModule {
  getState(): Promise<BatteryState>;
  readonly onChanged: CodegenTypes.EventEmitter<BatteryState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightBattery');
