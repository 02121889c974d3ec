import {useHaptics} from '../../components/useHaptics';
import type {ToggleKey} from '../../domain/tileKeys';
import {useDeviceState, useRuntime} from '../../services/hooks';
import {getToggleStatus, pressToggle} from '../../services/tiles/toggles';
import {usePanelActions} from '../usePanelActions';

export function useToggle(key: ToggleKey) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const performHaptic = useHaptics();
  const {apiLevel} = runtime.device.info;
  const status = useDeviceState(snapshot => getToggleStatus(key, apiLevel, snapshot));

  function toggle() {
    performHaptic('toggle');
    report(pressToggle(runtime, key));
  }

  return {status, toggle};
}
