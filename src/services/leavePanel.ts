import type {IntentRequest} from '../domain/intent';
import type {LaunchTarget} from '../domain/launchTarget';
import {ignoreFailure} from './ignoreFailure';
import type {Runtime} from './runtime';

/** Android allows a background Activity start only while our window shows, so it closes last. */
export async function leavePanel({device}: Runtime, activityStart: Promise<void>): Promise<void> {
  await activityStart;
  ignoreFailure(device.overlay.closePanel());
}

export function openApp(runtime: Runtime, target: LaunchTarget): Promise<void> {
  return leavePanel(runtime, runtime.device.appWindow.open(target));
}

export function openActivity(
  runtime: Runtime,
  candidates: readonly IntentRequest[],
): Promise<void> {
  return leavePanel(runtime, runtime.device.intents.startActivity(candidates));
}
