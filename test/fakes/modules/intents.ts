import {DeviceError} from '../../../src/device/DeviceError';
import type {Intents} from '../../../src/device/Intents';
import type {IntentRequest} from '../../../src/domain/intent';
import {HANDLER_PACKAGES, SYSTEM_PAGES} from '../content/intentHandlers';
import type {Surface} from '../system/createScreen';
import type {System} from '../system/createSystem';
import type {FakeApps} from './apps';

const SETTINGS_PREFIXES = ['android.settings.', 'com.android.settings/'];

export function createFakeIntents({apiLevel, preset, screen}: System, apps: FakeApps) {
  const handledOverrides = new Map<string, boolean>();
  const startedIntents: IntentRequest[] = [];

  function isSystemPage(name: string): boolean {
    const page = SYSTEM_PAGES[name];
    if (page) {
      return apiLevel >= (page.minApiLevel ?? 0);
    }
    return [...SETTINGS_PREFIXES, preset.vendorPackagePrefix].some(
      prefix => prefix !== null && name.startsWith(prefix),
    );
  }

  function resolveIntent(intent: IntentRequest): Surface | null {
    const name = intent.component ?? intent.selectorCategory ?? intent.action ?? '';
    const override = handledOverrides.get(name);
    const packageName = HANDLER_PACKAGES[name];
    if (packageName && override !== false && apps.isInstalled(packageName)) {
      return {type: 'app', packageName};
    }
    const {title = 'Settings', permission = null} = SYSTEM_PAGES[name] ?? {};
    return (override ?? isSystemPage(name))
      ? {type: 'systemPage', title, permission, intent}
      : null;
  }

  const module: Intents = {
    async startActivity(candidates) {
      for (const intent of candidates) {
        const surface = resolveIntent(intent);
        if (surface) {
          startedIntents.push(intent);
          screen.show(surface);
          return;
        }
      }
      throw new DeviceError('unsupported', `No Activity handles ${JSON.stringify(candidates)}`);
    },
  };

  const controls = {
    getStarted: () => [...startedIntents],
    /** `name` is a component, a selector category or an action. */
    setHandled: (name: string, isHandled: boolean) => {
      handledOverrides.set(name, isHandled);
    },
  };

  return {module, controls};
}
