import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  setAlarm(scheduleAt: string | null, restoreAtEpochMs: number | null): Promise<{isExact: boolean}>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightScheduler');
