import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type DisplayState = {
  brightness: number;
  maxBrightness: number;
  isAdaptive: boolean;
  isAutoRotate: boolean;
};

export interface Spec extends TurboModule {
  getState(): Promise<DisplayState>;
  setBrightness(brightness: number): Promise<DisplayState>;
  setAdaptive(isAdaptive: boolean): Promise<DisplayState>;
  setAutoRotate(isAutoRotate: boolean): Promise<DisplayState>;
  readonly onChanged: CodegenTypes.EventEmitter<DisplayState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightDisplay');
