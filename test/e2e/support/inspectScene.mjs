import {waitForAnimations} from './actions.mjs';
import {closePhonePage, openPhonePage} from './browser.mjs';

/** Plays a scene of scripts/scenes/ on a page of its own and resolves with `inspect(page)`. */
export async function inspectScene(browser, previewUrl, scene, pageOptions, inspect) {
  const {scenario, device, run} = scene;
  const page = await openPhonePage(browser, previewUrl, {
    scenario,
    device,
    // The end state is the same, and no click can miss a control of a sheet that is still sliding.
    reducedMotion: 'reduce',
    ...pageOptions,
  });
  try {
    await waitForAnimations(page);
    await run?.(page);
    await waitForAnimations(page);
    return await inspect(page);
  } finally {
    await closePhonePage(page);
  }
}
