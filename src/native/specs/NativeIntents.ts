import {TurboModuleRegistry, type TurboModule} from 'react-native';

type IntentRequest = {
  action?: string;
  component?: string;
  selectorCategory?: string;
  data?: string;
  extras?: {[key: string]: string};
};

export interface Spec extends TurboModule {
  startActivity(candidates: ReadonlyArray<IntentRequest>): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightIntents');
