import type {Observable} from './Observable';

export interface BatteryState {
  percent: number;
  isCharging: boolean;
}

/** Emits only while the panel or the app shows. */
export type Battery = Observable<BatteryState>;
