import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type Ownership = 'owned' | 'pending' | 'notOwned';

export interface Spec extends TurboModule {
  getPrice(): Promise<string>;
  purchase(): Promise<'owned' | 'pending' | 'cancelled'>;
  getOwnership(): Promise<Ownership>;
  readonly onChanged: CodegenTypes.EventEmitter<{ownership: Ownership}>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightBilling');
