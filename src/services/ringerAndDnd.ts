import isEqual from 'fast-deep-equal';
import type {Unsubscribe} from '../device/Observable';
import type {Settings} from '../domain/settings';
import type {RingMode} from '../domain/sound';
import {subscribeToSelection} from '../store/subscribeToSelection';
import {writeDnd, writeRingMode} from './deviceWrites';
import type {Runtime} from './runtime';

// On a Pixel, silent mode turns Do Not Disturb on, and from API 35 only leaving silent mode turns
// that off again. Another app's DND also reads as silent, and must not change the ring mode. So
// `ringModeBeforeSilent` records that this app's own silent write is the cause.

/** From this API level an app can end only its own DND rule. */
const OWN_DND_RULE_API_LEVEL = 35;

/** The ways in which this app holds DND on. */
type DndCauses = Pick<Settings, 'ringModeBeforeSilent' | 'isOwnDndRuleOn'>;

const NO_DND_CAUSES: DndCauses = {ringModeBeforeSilent: null, isOwnDndRuleOn: false};

function getDndCauses({dataStore}: Runtime): DndCauses {
  const {ringModeBeforeSilent, isOwnDndRuleOn} = dataStore.getState().settings;
  return {ringModeBeforeSilent, isOwnDndRuleOn};
}

function storeDndCauses(runtime: Runtime, changes: Partial<DndCauses>) {
  const causes = getDndCauses(runtime);
  if (!isEqual({...causes, ...changes}, causes)) {
    runtime.dataStore.updateSettingsWhenPossible(changes);
  }
}

export function hasSeparateDndRules({device}: Runtime): boolean {
  return device.info.apiLevel >= OWN_DND_RULE_API_LEVEL;
}

/** Whether DND is on only by a rule of the user or of another app, which this app cannot end. */
export function isDndForeign(runtime: Runtime): boolean {
  const isOn = runtime.deviceStore.getState().dnd?.isOn === true;
  return isOn && hasSeparateDndRules(runtime) && isEqual(getDndCauses(runtime), NO_DND_CAUSES);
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
    storeDndCauses(runtime, {ringModeBeforeSilent: audio?.ringMode ?? 'ring'});
  }
  return result;
}

/** A predicted "off" clears the causes, so they are stored again when DND stays on. */
async function writeTrackedDnd(runtime: Runtime, isOn: boolean) {
  const causes = getDndCauses(runtime);
  try {
    const result = await writeDnd(runtime, isOn);
    causes.isOwnDndRuleOn = isOn;
    return result;
  } finally {
    if (runtime.deviceStore.getState().dnd?.isOn) {
      storeDndCauses(runtime, causes);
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

/** Clears the causes once DND is off, whoever turned it off. */
export function startDndTracking(runtime: Runtime): Unsubscribe {
  return subscribeToSelection(
    runtime.deviceStore,
    ({dnd}) => dnd?.isOn,
    isOn => {
      if (isOn === false) {
        storeDndCauses(runtime, NO_DND_CAUSES);
      }
    },
  );
}
