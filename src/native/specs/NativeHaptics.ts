import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  perform(effect: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightHaptics');
