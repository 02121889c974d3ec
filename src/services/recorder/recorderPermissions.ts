import type {PermissionKey} from '../../domain/permission';
import type {Notice} from '../notice';
import {readGrant} from '../readGrant';
import type {Runtime} from '../runtime';
import {explainPermission} from '../tiles/runTileAction';

const DENIAL_NOTICES: Partial<Record<PermissionKey, Notice>> = {
  microphone: {message: 'Without microphone access, recordings have no sound.'},
  storage: {message: "Without storage access, a recording can't be saved."},
  notifications: {message: 'Notifications are off, so stop the recording from this panel.'},
};

/** Leaves the panel for the explanation. `returnToRecorder` brings the user back. */
export async function requestRecorderPermission(runtime: Runtime, key: PermissionKey) {
  await explainPermission(runtime, key);
  runtime.recorderStore.setState({awaitedPermission: key});
}

/** Reopens the panel at the recorder's sheet, if that is where the request for `key` began. */
export async function returnToRecorder(runtime: Runtime, key: PermissionKey): Promise<void> {
  const {device, dataStore, recorderStore} = runtime;
  if (recorderStore.getState().awaitedPermission !== key) {
    return;
  }
  const isGranted = await readGrant(runtime, key);
  const notice = isGranted ? null : (DENIAL_NOTICES[key] ?? null);
  recorderStore.setState({awaitedPermission: null, isSheetRequested: true, notice});
  if (key === 'microphone' && !isGranted) {
    dataStore.commit({recorder: {...dataStore.getState().recorder, audio: 'none'}});
  }
  await device.overlay.openPanel();
}
