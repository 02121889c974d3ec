import vm from 'node:vm';
import {createEventLoop, measureCpuMs} from './createEventLoop.mjs';
import {createNativeGlobals} from './createNativeGlobals.mjs';
import {createUiManager} from './createUiManager.mjs';

// A context with its own microtask queue empties it after each script that runs in it.
const EMPTY_SCRIPT = new vm.Script('');

/** Compiles once for any number of hosts, as Hermes bytecode is compiled before the app starts. */
export function compileBundle({code, path, modulePaths}) {
  return {script: new vm.Script(code, {filename: path}), modulePaths};
}

/** Wraps Metro's `__d`, with which a bundle defines each module, as soon as the bundle sets it. */
function observeModules(global, modulePaths) {
  const modules = {evaluatedPaths: [], evaluationMs: 0};
  let defineModule;
  let isEvaluating = false;

  function evaluateModule(id, evaluate) {
    modules.evaluatedPaths.push(modulePaths[id]);
    if (isEvaluating) {
      evaluate();
      return;
    }
    isEvaluating = true;
    try {
      modules.evaluationMs += measureCpuMs(evaluate);
    } finally {
      isEvaluating = false;
    }
  }

  const defineObservedModule = (factory, id, dependencyIds) =>
    defineModule((...args) => evaluateModule(id, () => factory(...args)), id, dependencyIds);
  Object.defineProperty(global, '__d', {
    get: () => defineObservedModule,
    set: value => (defineModule = value),
  });
  return modules;
}

/**
 * Runs an Android bundle in a new V8 context: a process with all of React Native's JavaScript and
 * stand-ins for its native side. `getAppModule(name)` may supply a native module.
 */
export function startHost({script, modulePaths}, {getAppModule = () => null, globals = {}} = {}) {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY, {microtaskMode: 'afterEvaluate'});
  const modules = observeModules(global, modulePaths);
  const errors = [];
  const loop = createEventLoop(() => {
    EMPTY_SCRIPT.runInContext(global);
    if (errors.length > 0) {
      throw new Error('The bundle reported an error', {cause: errors[0]});
    }
  });
  const uiManager = createUiManager(loop);
  const queueMicrotask = vm.runInContext('task => void Promise.resolve().then(task)', global);
  const onError = error => errors.push(error);
  const startEpochMs = Date.now();
  let lastRootTag = 1;

  Object.assign(
    global,
    createNativeGlobals({loop, uiManager, queueMicrotask, getAppModule, onError}),
    {TextEncoder, TextDecoder, ...globals},
  );
  global.Date.now = () => startEpochMs + loop.getElapsedMs();
  loop.postScript(() => script.runInContext(global));
  loop.runTasks();

  /** Queues the start of the root component that is registered as `name`, and returns its tag. */
  function startSurface(name) {
    const rootTag = (lastRootTag += 10);
    const parameters = {rootTag, initialProps: {}, fabric: true};
    loop.postScript(() => global.RN$AppRegistry.runApplication(name, parameters));
    return rootTag;
  }

  return {global, loop, uiManager, modules, startSurface};
}
