import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {ThemeImages} from '../device/ThemeImages';
import {createId} from '../domain/fields';
import {callNative} from './callNative';
import {getThemeImagePath} from './getThemeImagePath';
import NativeThemeImages from './specs/NativeThemeImages';
import {withTemporaryFile} from './temporaryFiles';
import {withPickedImage} from './withPickedImage';

const MAX_IMAGE_SIZE_PX = 1440;

function getImageDirectory(): string {
  return `${DocumentDirectoryPath}/theme-images`;
}

function getPath(uri: string): string {
  return getThemeImagePath(uri, getImageDirectory());
}

/** The extension is neutral because the file may be a JPEG or a PNG; decoders read the header. */
async function moveIntoImageDirectory(sourcePath: string): Promise<string> {
  const path = `${getImageDirectory()}/${createId()}.img`;
  await mkdir(getImageDirectory());
  await moveFile(sourcePath, path);
  return `file://${path}`;
}

async function listImages(): Promise<string[]> {
  const imageDirectory = getImageDirectory();
  const fileNames = (await exists(imageDirectory)) ? await readdir(imageDirectory) : [];
  return fileNames.map(fileName => `file://${imageDirectory}/${fileName}`);
}

async function deleteImage(uri: string): Promise<void> {
  const path = getPath(uri);
  if (await exists(path)) {
    await unlink(path);
  }
}

function writeBase64(base64: string): Promise<string> {
  return withTemporaryFile(async path => {
    await writeFile(path, base64, 'base64');
    // Decoding rejects data that is not an image before it reaches the image directory.
    await NativeThemeImages.readPixels(path);
    return moveIntoImageDirectory(path);
  });
}

export const androidThemeImages: ThemeImages = {
  pickImage: () => callNative(() => withPickedImage(MAX_IMAGE_SIZE_PX, moveIntoImageDirectory)),
  readPixels: uri => callNative(() => NativeThemeImages.readPixels(getPath(uri))),
  listImages: () => callNative(listImages),
  deleteImage: uri => callNative(() => deleteImage(uri)),
  readBase64: uri => callNative(() => readFile(getPath(uri), 'base64')),
  writeBase64: base64 => callNative(() => writeBase64(base64)),
};
