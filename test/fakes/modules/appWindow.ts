import type {AppWindow} from '../../../src/device/AppWindow';
import type {LaunchTarget} from '../../../src/domain/launchTarget';
import type {Appearance} from '../../../src/domain/settings';
import type {System} from '../system/createSystem';

export function createFakeAppWindow({screen, createObservable, events}: System) {
  let launchTarget: LaunchTarget | null = null;
  let launchCount = 0;
  let appearance: Appearance = 'system';

  const getState = () => ({isResumed: screen.isOwnAppResumed()});

  function open(target: LaunchTarget) {
    launchTarget = target;
    launchCount++;
    screen.show({type: 'ownApp'});
  }

  events.processKilled.subscribe(() => (launchTarget = null));

  const module: AppWindow = {
    ...createObservable(getState, {getChangeKey: () => [getState(), launchCount]}),
    open: async target => open(target),
    async takeLaunchTarget() {
      const target = launchTarget;
      launchTarget = null;
      return target;
    },
    moveToBack: async () => screen.removeOwnApp(),
    async setAppearance(value) {
      appearance = value;
    },
  };

  const controls = {
    getState,
    getAppearance: () => appearance,
    /** The target that the app has not taken yet. */
    getLaunchTarget: () => launchTarget,
    open,
  };

  return {module, controls};
}

export type FakeAppWindow = ReturnType<typeof createFakeAppWindow>;
