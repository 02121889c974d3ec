import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type ClockState = {
  localDateTime: string;
  epochMs: number;
  utcOffsetMinutes: number;
  timeZone: string;
  is24Hour: boolean;
  firstWeekday: number;
};

export interface Spec extends TurboModule {
  getState(): Promise<ClockState>;
  readonly onChanged: CodegenTypes.EventEmitter<ClockState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SidelightClock');
