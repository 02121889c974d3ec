import type {IntentRequest} from '../../../src/domain/intent';
import type {PermissionKey} from '../../../src/domain/permission';
import type {PhoneContext} from '../core/createContext';
import type {Prompts} from './createPrompts';

export type Surface =
  | {type: 'launcher'}
  | {type: 'ownApp'}
  | {type: 'app'; packageName: string}
  | {type: 'systemPage'; title: string; permission: PermissionKey | null; intent: IntentRequest};

const LAUNCHER: Surface = {type: 'launcher'};

/** The display and the stack of Activities on it. A new phone shows our app. */
export function createScreen(context: PhoneContext, prompts: Prompts) {
  let surfaces: Surface[] = [{type: 'ownApp'}];
  let isOn = true;

  const getForeground = () => surfaces.at(-1) ?? LAUNCHER;

  function removeOwnApp() {
    surfaces = surfaces.filter(surface => surface.type !== 'ownApp');
  }

  function show(surface: Surface) {
    if (surface.type === 'ownApp') {
      // The main Activity is a single task, so the system pages that it opened close.
      surfaces = surfaces.filter(other => other.type === 'app');
    }
    surfaces.push(surface);
    context.events.focusLost.emit();
  }

  function pressHome() {
    prompts.dismissAll();
    surfaces = [];
    context.events.focusLost.emit();
  }

  function turnOff() {
    isOn = false;
    context.events.screenTurnedOff.emit();
  }

  context.events.processKilled.subscribe(removeOwnApp);
  context.events.rebooted.subscribe(() => {
    surfaces = [];
    isOn = true;
  });

  return {
    show,
    removeOwnApp,
    finishForeground: () => {
      surfaces.pop();
    },
    isOwnAppResumed: () =>
      isOn && getForeground().type === 'ownApp' && prompts.controls.getCurrent() === null,
    controls: {
      getForeground,
      isOn: () => isOn,
      openOwnApp: () => show({type: 'ownApp'}),
      openApp: (packageName: string) => show({type: 'app', packageName}),
      pressHome,
      pressRecents: () => context.events.focusLost.emit(),
      receiveCall: () => show({type: 'app', packageName: 'com.example.phone'}),
      turnOff,
      turnOn() {
        isOn = true;
      },
    },
  };
}

export type Screen = ReturnType<typeof createScreen>;
