import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type TorchState = {
  isSupported: boolean;
  isAvailable: boolean;
  isOn: boolean;
  level: number;
  maxLevel: number;
};

export interface Spec extends TurboModule {
  getState(): Promise<TorchState>;
  setEnabled(isOn: boolean): Promise<TorchState>;
  setLevel(level: number): Promise<TorchState>;
  readonly onChanged: CodegenTypes.EventEmitter<TorchState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightTorch');
