import type {Unsubscribe} from '../../device/Observable';
import {findDominantColor} from '../../domain/themes/findDominantColor';
import type {ThemeBackground} from '../../domain/themes/themeEdits';
import {ignoreFailure} from '../ignoreFailure';
import type {Runtime} from '../runtime';

/** The processes that have begun to store an image, which no saved theme may name yet. */
const runtimesWithNewImages = new WeakSet<Runtime>();

/** Lets the user pick a gallery image for a background. Resolves with null on cancel. */
export async function pickImageBackground(runtime: Runtime): Promise<ThemeBackground | null> {
  const {themeImages} = runtime.device;
  runtimesWithNewImages.add(runtime);
  const bgImageUri = await themeImages.pickImage();
  if (bgImageUri === null) {
    return null;
  }
  const dominantColor = findDominantColor(await themeImages.readPixels(bgImageUri));
  return {bgType: 'image', bgColors: [dominantColor], bgImageUri};
}

/** Stores a new image and resolves with its URI. */
export function storeImage(runtime: Runtime, base64: string): Promise<string> {
  runtimesWithNewImages.add(runtime);
  return runtime.device.themeImages.writeBase64(base64);
}

async function deleteUnusedImages(runtime: Runtime): Promise<void> {
  const {device, dataStore, quarantinedTexts} = runtime;
  const storedUris = await device.themeImages.listImages();
  if (runtimesWithNewImages.has(runtime)) {
    return;
  }
  // The themes at launch count too, because Undo can restore one that has been deleted since.
  const themes = [...dataStore.getInitialState().themes, ...dataStore.getState().themes];
  const usedUris = new Set(themes.map(theme => theme.bgImageUri));
  const unusedUris = storedUris.filter(
    uri => !usedUris.has(uri) && !quarantinedTexts.some(text => text.includes(uri)),
  );
  await Promise.all(unusedUris.map(uri => device.themeImages.deleteImage(uri)));
}

/** Deletes the images that earlier processes left unused. */
export function startThemeImageCleanup(runtime: Runtime): Unsubscribe {
  ignoreFailure(deleteUnusedImages(runtime));
  return () => {};
}
