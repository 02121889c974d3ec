import type {PermissionKey} from '../../domain/permission';
import type {RecorderAudio, RecorderConfig} from '../../domain/recorder';
import {MIN_FREE_BYTES, MIN_FREE_MB, resolveAudio} from '../../domain/recordingRules';
import type {Notice} from '../notice';
import {readGrant} from '../readGrant';
import type {Runtime} from '../runtime';
import {createSettingsAction, reportTileFailure} from '../tiles/runTileAction';
import {requestRecorderPermission} from './recorderPermissions';

/** Stores `changes`. Choosing sound without the microphone grant asks for it. */
export async function changeRecorderConfig(
  runtime: Runtime,
  changes: Partial<RecorderConfig>,
): Promise<Notice | void> {
  const {dataStore} = runtime;
  try {
    dataStore.commit({recorder: {...dataStore.getState().recorder, ...changes}});
  } catch {
    return {message: "Couldn't save your choice. Free up some storage and try again."};
  }
  const hasChosenSound = changes.audio !== undefined && changes.audio !== 'none';
  if (hasChosenSound && !(await readGrant(runtime, 'microphone'))) {
    await requestRecorderPermission(runtime, 'microphone');
  }
}

async function findMissingPermission(
  {mirrors, dataStore}: Runtime,
  audio: RecorderAudio,
): Promise<PermissionKey | undefined> {
  const grants = await mirrors.permissions.readFresh();
  const keys: PermissionKey[] = ['storage'];
  if (audio !== 'none') {
    keys.push('microphone');
  }
  // Recording works without notifications, so they are offered only once.
  if (!dataStore.getState().settings.hasOfferedRecorderNotifications) {
    keys.push('notifications');
  }
  return keys.find(key => !grants[key]);
}

/** Asks Android for capture consent, unless free space or a permission is missing. */
export function startRecording(runtime: Runtime): Promise<Notice | void> {
  const {device, dataStore, mirrors} = runtime;
  return reportTileFailure(runtime, 'recorder', async () => {
    if ((await device.recorder.getFreeBytes()) < MIN_FREE_BYTES) {
      return {
        message: `Not enough storage. Recording needs at least ${MIN_FREE_MB} MB free.`,
        action: createSettingsAction(runtime, 'storage'),
      };
    }
    const {isDeviceAudioSupported} = await mirrors.recorder.readFresh();
    const config = dataStore.getState().recorder;
    const audio = resolveAudio(config.audio, isDeviceAudioSupported);
    const missingKey = await findMissingPermission(runtime, audio);
    if (missingKey === undefined) {
      await device.recorder.start({...config, audio});
      return;
    }
    if (missingKey === 'notifications') {
      dataStore.updateSettings({hasOfferedRecorderNotifications: true});
    }
    return requestRecorderPermission(runtime, missingKey);
  });
}

/** Cancels the countdown, or finalizes the recording. */
export function stopRecording(runtime: Runtime): Promise<Notice | void> {
  return reportTileFailure(runtime, 'recorder', async () => {
    await runtime.device.recorder.stop();
  });
}
