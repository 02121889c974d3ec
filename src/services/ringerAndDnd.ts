import type {Unsubscribe} from '../device/Observable';
import type {RingMode} from '../domain/sound';
import {subscribeToSelection} from '../store/subscribeToSelection';
import {writeDnd, writeRingMode} from './deviceWrites';
import type {Runtime} from './runtime';

// On a Pixel, silent mode turns Do Not Disturb on, and from API 35 only leaving silent mode turns
// that off again. Another app's DND also reads as silent, and must not change the ring mode. So
// `ringModeBeforeSilent` records that this app's own silent write is the cause.

function storeRingModeBeforeSilent({dataStore}: Runtime, ringMode: RingMode | null) {
  if (dataStore.getState().settings.ringModeBeforeSilent !== ringMode) {
    dataStore.updateSettingsWhenPossible({ringModeBeforeSilent: ringMode});
  }
}

async function readDnd({mirrors, deviceStore}: Runtime) {
  await mirrors.dnd.refresh();
  return deviceStore.getState().dnd;
}

/** Resolves as `writeRingMode` does. */
export async function setRingMode(runtime: Runtime, ringMode: RingMode) {
  const {audio, dnd} = runtime.deviceStore.getState();
  const result = await writeRingMode(runtime, ringMode);
  const couldTurnDndOn = ringMode === 'silent' && dnd?.isOn === false;
  if (couldTurnDndOn && (await readDnd(runtime))?.isOn) {
    storeRingModeBeforeSilent(runtime, audio?.ringMode ?? 'ring');
  }
  return result;
}

/** A predicted "off" clears `ringModeBeforeSilent`, so it is stored again when DND stays on. */
async function writeTrackedDnd(runtime: Runtime, isOn: boolean) {
  const {ringModeBeforeSilent} = runtime.dataStore.getState().settings;
  try {
    return await writeDnd(runtime, isOn);
  } finally {
    if (ringModeBeforeSilent !== null && runtime.deviceStore.getState().dnd?.isOn) {
      storeRingModeBeforeSilent(runtime, ringModeBeforeSilent);
    }
  }
}

/** Silent with DND off is out of reach where the two are coupled. The phone then stays silent. */
export async function turnDndOffKeepingSilent(runtime: Runtime): Promise<void> {
  await writeTrackedDnd(runtime, false);
  await runtime.mirrors.audio.refresh();
  if (runtime.deviceStore.getState().audio?.ringMode !== 'silent') {
    await setRingMode(runtime, 'silent');
  }
}

/** Resolves as `writeDnd` does. */
export async function setDnd(runtime: Runtime, isOn: boolean) {
  const {ringModeBeforeSilent} = runtime.dataStore.getState().settings;
  const result = await writeTrackedDnd(runtime, isOn);
  if (isOn || !result?.isOn || ringModeBeforeSilent === null) {
    return result;
  }
  await writeRingMode(runtime, ringModeBeforeSilent);
  return (await readDnd(runtime)) ?? result;
}

/** Clears `ringModeBeforeSilent` once DND is off, whoever turned it off. */
export function startDndTracking(runtime: Runtime): Unsubscribe {
  return subscribeToSelection(
    runtime.deviceStore,
    ({dnd}) => dnd?.isOn,
    isOn => {
      if (isOn === false) {
        storeRingModeBeforeSilent(runtime, null);
      }
    },
  );
}
