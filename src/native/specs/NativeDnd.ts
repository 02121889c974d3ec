import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type DndState = {
  isOn: boolean;
};

export interface Spec extends TurboModule {
  getState(): Promise<DndState>;
  setEnabled(isOn: boolean): Promise<DndState>;
  readonly onChanged: CodegenTypes.EventEmitter<DndState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightDnd');
