import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type ForegroundAppState = {
  isSupported: boolean;
  packageName: string | null;
};

export interface Spec extends TurboModule {
  getState(): Promise<ForegroundAppState>;
  setWatching(isWatching: boolean): Promise<ForegroundAppState>;
  readonly onChanged: CodegenTypes.EventEmitter<ForegroundAppState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightForegroundApp');
