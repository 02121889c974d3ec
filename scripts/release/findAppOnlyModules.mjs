import {createStandIn} from '../host/createNativeGlobals.mjs';
import {compileBundle, startHost} from '../host/startHost.mjs';

const SETTLE_MS = 1_000;

// Worklets is not listed: MMKV's Nitro runtime loads it at every start, whatever the app imports.
const APP_ONLY_DIRECTORIES = [
  'src/App.tsx',
  'src/navigation/',
  'src/screens/',
  'node_modules/@react-native-community/blur/',
  'node_modules/@react-navigation/',
  'node_modules/@shopify/flash-list/',
  'node_modules/react-native-draggable-flatlist/',
  'node_modules/react-native-gesture-handler/',
  'node_modules/react-native-nitro-image/',
  'node_modules/react-native-reanimated/',
  'node_modules/react-native-screens/',
  'node_modules/react-native-vision-camera',
];

const SYNCHRONOUS_METHODS = {
  getInfo: () => ({apiLevel: 36, manufacturer: 'Google', brand: 'google', appVersion: '1.0.0'}),
  takeOutcomes: () => [],
};

/** An event emitter is the only member of our native modules that takes a function. */
function subscribeOrFail(parameter) {
  if (typeof parameter !== 'function') {
    throw new Error('This native module is a stand-in');
  }
  return {remove() {}};
}

/** The panel is open, and every other asynchronous call into our native modules fails. */
function getAppModule(name) {
  if (name === 'SidelightOverlay') {
    const getState = () => ({isServiceRunning: true, panelPhase: 'open'});
    return createStandIn({getState}, subscribeOrFail);
  }
  return name.startsWith('Sidelight') ? createStandIn(SYNCHRONOUS_METHODS, subscribeOrFail) : null;
}

function listAppOnlyModules(compiledBundle, start) {
  const host = startHost(compiledBundle, {getAppModule});
  start(host);
  host.loop.advance(SETTLE_MS);
  return host.modules.evaluatedPaths.filter(path =>
    APP_ONLY_DIRECTORIES.some(directory => path.startsWith(directory)),
  );
}

function startPanelAndTask({global, loop, startSurface}) {
  startSurface('SidelightPanel');
  loop.postScript(() =>
    global.RN$AppRegistry.startHeadlessTask(1, 'SidelightTask', {type: 'restart'}),
  );
}

/** The modules of the app's window that starting the panel and the headless task evaluates. */
export function findAppOnlyModules(appBundle) {
  const compiledBundle = compileBundle(appBundle);
  if (listAppOnlyModules(compiledBundle, host => host.startSurface('Sidelight')).length === 0) {
    throw new Error('The check is broken: it found no app-only module when the app started');
  }
  return listAppOnlyModules(compiledBundle, startPanelAndTask);
}
