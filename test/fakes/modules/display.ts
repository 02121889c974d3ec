import type {Display, DisplayState} from '../../../src/device/Display';
import {clampInteger} from '../core/clampInteger';
import type {System} from '../system/createSystem';

export function createFakeDisplay({preset, grants, createObservable, createSavedRecord}: System) {
  const state = createSavedRecord<DisplayState>('display', {
    brightness: Math.round(preset.maxBrightness / 5),
    maxBrightness: preset.maxBrightness,
    isAdaptive: false,
    isAutoRotate: false,
  });
  let isIgnoringWrites = false;

  const getState = () => ({...state});

  function applyWrite(changes: Partial<DisplayState>) {
    grants.assertGranted('writeSettings');
    if (!isIgnoringWrites) {
      Object.assign(state, changes);
    }
    return getState();
  }

  const module: Display = {
    ...createObservable(getState),
    // Adaptive brightness overwrites the value before it is read back.
    setBrightness: async value =>
      applyWrite(state.isAdaptive ? {} : {brightness: clampInteger(value, 1, state.maxBrightness)}),
    setAdaptive: async isAdaptive => applyWrite({isAdaptive}),
    setAutoRotate: async isAutoRotate => applyWrite({isAutoRotate}),
  };

  const controls = {
    getState,
    setState: (changes: Partial<DisplayState>) => {
      Object.assign(state, changes);
    },
    setIgnoringWrites(value: boolean) {
      isIgnoringWrites = value;
    },
  };

  return {module, controls};
}
