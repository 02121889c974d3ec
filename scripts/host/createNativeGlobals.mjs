import {createRequire} from 'node:module';
import {WINDOW_SIZE} from './estimateLayout.mjs';

const ANIMATION_MS = 250;

/** JavaScript checks that the native side has the version of its own package. */
const getVersion = name => createRequire(import.meta.url)(`${name}/package.json`).version;

/** Adds to `members` a method that does nothing under every other name. */
export function createStandIn(members = {}, method = () => {}) {
  return new Proxy(members, {get: (target, name) => (name in target ? target[name] : method)});
}

function createCoreModules(loop, uiManager) {
  const [major, minor, patch] = getVersion('react-native').split('.').map(Number);
  const metrics = {...WINDOW_SIZE, scale: 3, fontScale: 1};
  const withConstants = constants => createStandIn({getConstants: () => constants});
  const animatedModule = createStandIn({
    // Without this method each operation is a call of its own.
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (_id, _tag, _config, onEnd) =>
      loop.setNativeTimer(() => onEnd({finished: true}), ANIMATION_MS),
  });
  return {
    AppState: withConstants({initialAppState: 'active'}),
    DeviceInfo: withConstants({Dimensions: {window: metrics, screen: metrics}}),
    NativeAnimatedModule: animatedModule,
    NativeDOMCxx: createStandIn(uiManager.domModule),
    NativePerformanceCxx: createStandIn({now: loop.getElapsedMs}),
    PlatformConstants: withConstants({Version: 36, reactNativeVersion: {major, minor, patch}}),
  };
}

/** Runs React's deferred work in tasks of its own, in order and without time slicing. */
function createRuntimeScheduler(loop) {
  function scheduleTask(task) {
    loop.postScript(() => {
      task.callback = task.callback?.(false);
      if (task.callback) {
        scheduleTask(task);
      }
    });
    return task;
  }
  return createStandIn({
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_now: loop.getElapsedMs,
    unstable_scheduleCallback: (_priority, callback) => scheduleTask({callback}),
    unstable_cancelCallback: task => (task.callback = null),
  });
}

/** The globals that React Native's and the libraries' C++ code installs before a bundle runs. */
export function createNativeGlobals({loop, uiManager, queueMicrotask, getAppModule, onError}) {
  const modules = {
    ...createCoreModules(loop, uiManager),
    NativeMicrotasksCxx: {queueMicrotask},
  };
  const otherModule = createStandIn({getConstants: () => ({})});
  const emptyStorage = createStandIn({getAllKeys: () => []});
  const createHandle = () => ({});
  return {
    ...loop.globals,
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    // The gradient and blur libraries read their view configuration from the native side.
    RN$LegacyInterop_UIManager_getConstants: () => ({LazyViewManagersEnabled: true}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({NativeProps: {}}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$handleException(error) {
      onError(error);
      return true;
    },
    __nativeComponentRegistry__hasComponent: () => true,
    nativeRuntimeScheduler: createRuntimeScheduler(loop),
    nativeFabricUIManager: uiManager.binding,
    nativeModuleProxy: new Proxy(modules, {
      get: (_, name) => (name in modules ? modules[name] : (getAppModule(name) ?? otherModule)),
    }),
    NitroModulesProxy: createStandIn({
      version: getVersion('react-native-nitro-modules'),
      createHybridObject: () => createStandIn({createMMKV: () => emptyStorage}),
    }),
    __workletsModuleProxy: createStandIn({}, createHandle),
    __reanimatedModuleProxy: createStandIn({}, createHandle),
  };
}
