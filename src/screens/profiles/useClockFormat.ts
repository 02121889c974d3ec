import {useDeviceState} from '../../services/hooks';

export function useClockFormat() {
  return useDeviceState(({clock}) => ({
    is24Hour: clock?.is24Hour ?? true,
    firstWeekday: clock?.firstWeekday ?? 1,
  }));
}
