import type {HapticEffect, Haptics} from '../../../src/device/Haptics';

export function createFakeHaptics() {
  const effects: HapticEffect[] = [];
  const module: Haptics = {
    perform: async effect => {
      effects.push(effect);
    },
  };
  return {module, controls: {getEffects: () => [...effects]}};
}
