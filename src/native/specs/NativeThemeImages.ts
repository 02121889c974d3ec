import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects if the file at `path` is not an image. */
  readPixels(path: string): Promise<number[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightThemeImages');
