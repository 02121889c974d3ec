import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type InstalledApp = {
  packageName: string;
  label: string;
  iconUri: string;
  isGame: boolean;
};

export interface Spec extends TurboModule {
  listApps(): Promise<InstalledApp[]>;
  findApp(packageName: string): Promise<InstalledApp | null>;
  launchApp(packageName: string): Promise<void>;
  readonly onChanged: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightApps');
