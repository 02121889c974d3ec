import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type AppWindowState = {isResumed: boolean};

export interface Spec extends TurboModule {
  readonly onChanged: CodegenTypes.EventEmitter<AppWindowState>;
  getState(): Promise<AppWindowState>;
  open(target: string): Promise<void>;
  takeLaunchTarget(): Promise<string | null>;
  moveToBack(): Promise<void>;
  setAppearance(appearance: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightAppWindow');
