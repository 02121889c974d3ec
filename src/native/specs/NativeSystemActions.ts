import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type State = {isConnected: boolean; isBlockedByPolicy: boolean};

export interface Spec extends TurboModule {
  getState(): Promise<State>;
  perform(action: string): Promise<void>;
  readonly onChanged: CodegenTypes.EventEmitter<State>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightSystemActions');
