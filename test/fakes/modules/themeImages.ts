import {DeviceError} from '../../../src/device/DeviceError';
import type {ThemeImages} from '../../../src/device/ThemeImages';
import {createPicture, type Picture} from '../content/pictures';
import type {System} from '../system/createSystem';

const THUMBNAIL_PIXEL_COUNT = 48 * 48;

type StoredImage = Pick<Picture, 'uri' | 'base64' | 'colors'>;

export function createFakeThemeImages({gallery, createSavedRecord}: System) {
  const state = createSavedRecord<{images: StoredImage[]; nextId: number}>('themeImages', {
    images: [],
    nextId: 1,
  });

  function storeImage({uri, base64, colors}: Picture): string {
    // A data URI is one that a browser can draw, and the fragment makes each copy distinct.
    const image = {uri: `${uri}#${state.nextId++}`, base64, colors};
    state.images = [...state.images, image];
    return image.uri;
  }

  function getImage(uri: string): StoredImage {
    const image = state.images.find(stored => stored.uri === uri);
    if (!image) {
      throw new DeviceError('unavailable', `No image is stored at uri "${uri}"`);
    }
    return image;
  }

  const getUris = () => state.images.map(image => image.uri);

  const module: ThemeImages = {
    async pickImage() {
      const picture = await gallery.pickPicture();
      return picture && storeImage(picture);
    },
    async readPixels(uri) {
      const {colors} = getImage(uri);
      const pixelsPerColor = Math.floor(THUMBNAIL_PIXEL_COUNT / colors.length);
      return colors.flatMap(color =>
        Array<number>(pixelsPerColor).fill(parseInt(`FF${color.slice(1)}`, 16)),
      );
    },
    listImages: async () => getUris(),
    async deleteImage(uri) {
      state.images = state.images.filter(image => image.uri !== uri);
    },
    readBase64: async uri => getImage(uri).base64,
    async writeBase64(base64) {
      const original = gallery.controls.getPictures().find(picture => picture.base64 === base64);
      return storeImage(original ?? createPicture({base64}));
    },
  };

  return {module, controls: {getUris, storeImage}};
}
