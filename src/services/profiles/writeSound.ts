import type {AudioState} from '../../device/Audio';
import type {DeviceErrorCode} from '../../device/DeviceError';
import type {Outcome, SettingResult} from '../../domain/profiles/applyReport';
import type {SettingValues} from '../../domain/profiles/settingValues';
import type {RingMode} from '../../domain/sound';
import {readState} from '../../store/readState';
import {hasSeparateDndRules, setDnd, setRingMode, turnDndOffKeepingSilent} from '../ringerAndDnd';
import type {Runtime} from '../runtime';
import {attemptWrite, getFailureOutcome, type WriteMode} from './deviceAttempts';

// Some phones couple the two settings: silent mode turns DND on, another ring mode turns it off,
// and DND makes the ring mode read as silent. So the ringer is written first and DND second.

interface SoundState {
  audio: AudioState | null;
  /** Undefined when the read failed. */
  isDndOn: boolean | undefined;
}

/** Everything that was observed while the two settings were written. */
interface SoundTrace {
  before: SoundState;
  afterRinger: SoundState;
  final: SoundState;
  ringerError: DeviceErrorCode | null;
  dndError: DeviceErrorCode | null;
  /** Whether a DND that stays on may be the rule of the user or of another app. */
  canDndBeForeign: boolean;
}

async function readSound({mirrors}: Runtime): Promise<SoundState> {
  const [audio, dnd] = await Promise.all([readState(mirrors.audio), readState(mirrors.dnd)]);
  return {audio, isDndOn: dnd?.isOn};
}

/** The DND state that `dnd: leave` must keep. DND that came with our silent mode ends with it. */
function getDndToKeep({dataStore}: Runtime, before: SoundState): boolean | undefined {
  return dataStore.getState().settings.ringModeBeforeSilent === null ? before.isDndOn : undefined;
}

async function performWrites(
  runtime: Runtime,
  {ringMode, dnd}: SettingValues,
  mode: WriteMode,
): Promise<SoundTrace> {
  const isForced = mode === 'forced';
  const before = await readSound(runtime);
  const expectedDnd = dnd ?? getDndToKeep(runtime, before);
  let ringerError = null;
  let dndError = null;

  // A phone can read as silent only because of a DND that ends later. When DND is written too, that
  // write settles it.
  const isRingerForced = isForced && dnd === undefined;
  if (ringMode !== undefined && (isRingerForced || before.audio?.ringMode !== ringMode)) {
    ringerError = await attemptWrite(setRingMode(runtime, ringMode));
  }
  const afterRinger = await readSound(runtime);

  // DND gets our own rule even while another one holds, since that one can end at any time. "Off"
  // is never forced: on some phones it turns on a DND that was off.
  if (expectedDnd !== undefined && (afterRinger.isDndOn !== expectedDnd || (isForced && dnd))) {
    const isSilentWithoutDnd = ringMode === 'silent' && !expectedDnd;
    dndError = await attemptWrite(
      isSilentWithoutDnd ? turnDndOffKeepingSilent(runtime) : setDnd(runtime, expectedDnd),
    );
  }
  const final = await readSound(runtime);
  const canDndBeForeign = hasSeparateDndRules(runtime) && before.isDndOn === true;
  return {before, afterRinger, final, ringerError, dndError, canDndBeForeign};
}

function getRingModeOutcome(ringMode: RingMode, isDndLeft: boolean, trace: SoundTrace): Outcome {
  const {before, afterRinger, final, ringerError, canDndBeForeign} = trace;
  if (final.audio?.ringMode === ringMode) {
    return isDndLeft && final.isDndOn !== before.isDndOn ? 'appliedWithDnd' : 'applied';
  }
  if (final.audio?.isVolumeFixed) {
    return 'unsupported';
  }
  const isMaskedByDnd = final.audio?.ringMode === 'silent' && final.isDndOn;
  if (isMaskedByDnd && afterRinger.audio?.ringMode === ringMode) {
    return 'appliedUnderDnd';
  }
  if (isMaskedByDnd && ringerError === null && canDndBeForeign) {
    return 'dndOnElsewhere';
  }
  return getFailureOutcome(ringerError, final.audio !== null);
}

function getDndOutcome(isOn: boolean, isLinkedToSilent: boolean, trace: SoundTrace): Outcome {
  const {final, dndError, canDndBeForeign} = trace;
  if (final.isDndOn === isOn) {
    return 'applied';
  }
  if (final.isDndOn && dndError === null && isLinkedToSilent) {
    return 'linkedToSilent';
  }
  if (final.isDndOn && dndError === null && canDndBeForeign) {
    return 'dndOnElsewhere';
  }
  return getFailureOutcome(dndError, final.isDndOn !== undefined);
}

/** Writes the ring mode and DND, and judges each by the final state. Never rejects. */
export async function writeSound(
  runtime: Runtime,
  values: SettingValues,
  mode: WriteMode,
): Promise<SettingResult[]> {
  const {ringMode, dnd} = values;
  if (ringMode === undefined && dnd === undefined) {
    return [];
  }
  const trace = await performWrites(runtime, values, mode);
  const results: SettingResult[] = [];
  if (ringMode !== undefined) {
    const outcome = getRingModeOutcome(ringMode, dnd === undefined, trace);
    results.push({setting: 'ringMode', outcome});
  }
  if (dnd !== undefined) {
    const isLinkedToSilent =
      ringMode === 'silent' && runtime.dataStore.getState().settings.ringModeBeforeSilent !== null;
    // Left on, our rule would keep DND on after the foreign one ends.
    const releaseError = values.isDndForeign ? await attemptWrite(setDnd(runtime, false)) : null;
    const outcome = releaseError
      ? getFailureOutcome(releaseError, true)
      : getDndOutcome(dnd, isLinkedToSilent, trace);
    results.push({setting: 'dnd', outcome});
  }
  return results;
}
