import {useSliderValue} from '../../../components/useSliderValue';
import {TILE_CATALOG} from '../../../domain/tileCatalog';
import type {SliderKey} from '../../../domain/tileKeys';
import {useDeviceState, useRuntime} from '../../../services/hooks';
import {formatSliderPercent, getSliderStatus, moveSlider} from '../../../services/tiles/sliders';
import {usePanelActions} from '../../usePanelActions';

export function useSlider(key: SliderKey) {
  const runtime = useRuntime();
  const {report} = usePanelActions();
  const {apiLevel} = runtime.device.info;
  const status = useDeviceState(snapshot => getSliderStatus(key, apiLevel, snapshot));
  const canWrite = status.mode === 'direct' && status.needsPermission === null;
  const move = (value: number) => report(moveSlider(runtime, key, value));

  // A locked slider explains itself on release: the explanation would take the touch away.
  const slider = useSliderValue({
    value: status.value,
    onChange: value => canWrite && move(value),
    onCommit: value => !canWrite && move(value),
  });
  const {min, max} = status;
  const isKnown = status.statusText !== '';
  const inputProps = {
    ...slider,
    label: TILE_CATALOG[key].label,
    valueText: isKnown ? formatSliderPercent({value: slider.value, max}) : '',
    min,
    max,
  };
  return {status, canWrite, inputProps, fraction: slider.value / max};
}
