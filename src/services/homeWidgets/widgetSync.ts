import isEqual from 'fast-deep-equal';
import type {HeadlessEvent} from '../../device/HeadlessEvent';
import type {HomeWidgetContent, MiniPanelKey} from '../../device/HomeWidgets';
import type {Unsubscribe} from '../../device/Observable';
import {createWidgetColors} from '../../domain/themes/createWidgetColors';
import type {DeviceSnapshot} from '../../store/deviceStore';
import {subscribeToSelection} from '../../store/subscribeToSelection';
import {getActiveTheme} from '../activeTheme';
import {combineUnsubscribes} from '../combineUnsubscribes';
import type {Runtime} from '../runtime';
import {pressToggle} from '../tiles/toggles';
import {createMiniPanelCells, type TapFailure} from './createMiniPanelCells';

const SOURCE_MODULES = ['permissions', 'torch', 'dnd', 'display', 'audio', 'wallpaper'] as const;

/** The content that Android has or is receiving, and the call that sends it. */
const latestPushes = new WeakMap<Runtime, {content: HomeWidgetContent; result: Promise<void>}>();

function hasWidgets({homeWidgets}: DeviceSnapshot): boolean {
  return homeWidgets !== undefined && homeWidgets.widgetCount > 0;
}

/** Until a new process has read every source, the content that Android kept is the better one. */
function areSourcesRead(snapshot: DeviceSnapshot): boolean {
  return SOURCE_MODULES.every(name => (snapshot[name] ?? snapshot.errors[name]) !== undefined);
}

/** Resolves once Android has the current content. Never rejects: the next change sends it again. */
async function pushContent(runtime: Runtime, failure: TapFailure | null = null): Promise<void> {
  const {device, deviceStore} = runtime;
  const snapshot = deviceStore.getState();
  if (!areSourcesRead(snapshot)) {
    return;
  }
  const content = {
    colors: createWidgetColors(getActiveTheme(runtime)),
    cells: createMiniPanelCells(device.info.apiLevel, snapshot, failure),
  };
  if (!isEqual(content, latestPushes.get(runtime)?.content)) {
    const result = device.homeWidgets.setContent(content).catch(() => {
      latestPushes.delete(runtime);
    });
    latestPushes.set(runtime, {content, result});
  }
  await latestPushes.get(runtime)?.result;
}

/** Leaves out volume and brightness, which change on every frame of a drag. */
function selectShownState(snapshot: DeviceSnapshot) {
  if (!hasWidgets(snapshot) || !areSourcesRead(snapshot)) {
    return null;
  }
  const {permissions, torch, dnd, display, audio, wallpaper} = snapshot;
  return [permissions, torch, dnd, display?.isAutoRotate, audio?.ringMode, wallpaper];
}

/** Keeps the home-screen widgets current. Without a widget it computes and sends nothing. */
export function startWidgetSync(runtime: Runtime): Unsubscribe {
  const {dataStore, deviceStore} = runtime;

  function pushIfNeeded() {
    if (hasWidgets(deviceStore.getState())) {
      pushContent(runtime);
    }
  }

  return combineUnsubscribes([
    subscribeToSelection(deviceStore, selectShownState, pushIfNeeded),
    subscribeToSelection(
      dataStore,
      ({settings, themes}) => [settings.activeThemeId, settings.isPro, themes],
      pushIfNeeded,
    ),
  ]);
}

async function pressCell(runtime: Runtime, key: MiniPanelKey): Promise<TapFailure | null> {
  const notice = await pressToggle(runtime, key);
  return notice && notice.shortMessage ? {key, statusText: notice.shortMessage} : null;
}

/**
 * Performs a widget's tap, and updates the widgets after any headless event, since Android may
 * freeze the process once the task ends. A tap's failure shows in its cell until the next update.
 */
export async function handleWidgetEvent(runtime: Runtime, event: HeadlessEvent): Promise<void> {
  const {mirrors} = runtime;
  const isFromWidget = event.type === 'widgetTap' || event.type === 'widgetRefresh';
  if (!isFromWidget && (await mirrors.homeWidgets.readFresh()).widgetCount === 0) {
    return;
  }
  await Promise.all(SOURCE_MODULES.map(name => mirrors[name].refresh()));
  const failure = event.type === 'widgetTap' ? await pressCell(runtime, event.key) : null;
  await pushContent(runtime, failure);
}
