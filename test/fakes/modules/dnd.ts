import type {Dnd} from '../../../src/device/Dnd';
import type {System} from '../system/createSystem';

export function createFakeDnd({apiLevel, grants, createObservable, createSavedRecord}: System) {
  /** `ringer` is the rule that silent mode turns on where the two are coupled. */
  const rules = createSavedRecord('dnd', {own: false, external: false, ringer: false});
  let isIgnoringWrites = false;

  const getState = () => ({isOn: rules.own || rules.external || rules.ringer});

  function clearRules() {
    Object.assign(rules, {own: false, external: false, ringer: false});
  }

  const module: Dnd = {
    ...createObservable(getState),
    async setEnabled(isOn) {
      grants.assertGranted('dndAccess');
      if (isIgnoringWrites) {
        return getState();
      }
      if (!isOn && apiLevel < 35) {
        clearRules();
      }
      rules.own = isOn;
      return getState();
    },
  };

  const controls = {
    getState,
    /** The rule of another app or of a system schedule. */
    setExternalRule(isOn: boolean) {
      rules.external = isOn;
    },
    /** The user turns DND off in the system's settings, which ends every rule. */
    clearRules,
    setIgnoringWrites(value: boolean) {
      isIgnoringWrites = value;
    },
  };

  /** Leaving silent mode ends every rule except, from API 35, another app's. */
  function followRinger(isSilent: boolean) {
    rules.ringer = isSilent;
    rules.own &&= isSilent;
    rules.external &&= isSilent || apiLevel >= 35;
  }

  return {module, controls, followRinger};
}

export type FakeDnd = ReturnType<typeof createFakeDnd>;
