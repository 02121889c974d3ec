import type {TorchState} from '../../device/Torch';
import {writeTorch} from '../deviceWrites';
import type {Notice} from '../notice';
import type {Runtime} from '../runtime';
import {describeIgnoredWrite} from './runTileAction';

const CAMERA_BUSY_NOTICE: Notice = {
  message: 'Another app is using the camera and its flash.',
  shortMessage: 'Camera in use',
};

async function switchTorch(
  runtime: Runtime,
  chooseLevel: (torch: TorchState) => number | 'default',
): Promise<Notice | void> {
  const torch = await runtime.mirrors.torch.readFresh();
  if (!torch.isAvailable) {
    return CAMERA_BUSY_NOTICE;
  }
  const level = chooseLevel(torch);
  const result = await writeTorch(runtime, level);
  if (result && result.isOn !== (level !== 0)) {
    return describeIgnoredWrite(runtime, 'flashlight');
  }
}

export function toggleFlashlight(runtime: Runtime): Promise<Notice | void> {
  const {torchLevel} = runtime.dataStore.getState().settings;
  return switchTorch(runtime, ({isOn, maxLevel}) => {
    if (isOn) {
      return 0;
    }
    return maxLevel > 1 && torchLevel !== null ? Math.min(torchLevel, maxLevel) : 'default';
  });
}

/** Level 0 turns the flashlight off. */
export function setFlashlightLevel(runtime: Runtime, level: number): Promise<Notice | void> {
  return switchTorch(runtime, () => level);
}

export async function rememberFlashlightLevel({dataStore}: Runtime, level: number): Promise<void> {
  if (level > 0) {
    dataStore.updateSettings({torchLevel: level});
  }
}
