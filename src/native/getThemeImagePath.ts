import {DeviceError} from '../device/DeviceError';

const FILE_NAME_PATTERN = /^[a-z0-9-]+\.img$/;

/** The path of `uri`. Throws unless it names a theme image directly inside `imageDirectory`. */
export function getThemeImagePath(uri: string, imageDirectory: string): string {
  const uriPrefix = `file://${imageDirectory}/`;
  const fileName = uri.slice(uriPrefix.length);
  if (!uri.startsWith(uriPrefix) || !FILE_NAME_PATTERN.test(fileName)) {
    throw new DeviceError('unavailable', `uri is not an image in ${imageDirectory}: ${uri}`);
  }
  return `${imageDirectory}/${fileName}`;
}
