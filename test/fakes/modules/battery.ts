import type {Battery, BatteryState} from '../../../src/device/Battery';
import type {System} from '../system/createSystem';

export function createFakeBattery(system: System, isUiVisible: () => boolean) {
  const state = system.createSavedRecord<BatteryState>('battery', {percent: 78, isCharging: false});
  const getState = () => ({...state});

  const module: Battery = system.createObservable(getState, {canEmit: isUiVisible});
  const controls = {
    getState,
    setState: (changes: Partial<BatteryState>) => {
      Object.assign(state, changes);
    },
  };

  return {module, controls};
}
