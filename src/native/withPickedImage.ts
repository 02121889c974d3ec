import {launchImageLibrary} from 'react-native-image-picker';
import {deleteCacheFiles} from './temporaryFiles';

// Besides the file that it returns, the picker leaves a full-size copy that it does not report.
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/**
 * Opens the gallery and passes the file URI of a temporary copy, at most `maxSizePx` on each side,
 * to `action`. Null on cancel.
 */
export async function withPickedImage<Result>(
  maxSizePx: number,
  action: (uri: string) => Promise<Result>,
): Promise<Result | null> {
  try {
    const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSizePx,
      maxHeight: maxSizePx,
      // Below 1 the picker always encodes the image anew, which drops its EXIF location.
      quality: 0.9,
    });
    if (didCancel) {
      return null;
    }
    const {uri, width = 0, height = 0} = assets?.[0] ?? {};
    if (uri === undefined) {
      throw new Error(`The image picker returned no file: ${errorMessage ?? errorCode}`);
    }
    // The picker returns the original file when it fails to decode or scale it.
    if (Math.min(width, height) < 1 || Math.max(width, height) > maxSizePx) {
      throw new Error(`The picked image (${width}x${height}) cannot be scaled to ${maxSizePx} px`);
    }
    return await action(uri);
  } finally {
    await deleteCacheFiles(PICKER_FILE_PREFIX);
  }
}
