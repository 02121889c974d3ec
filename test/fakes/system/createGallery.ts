import {createPicture, createSamplePictures, type Picture} from '../content/pictures';
import type {Prompts} from './createPrompts';

export function createGallery(prompts: Prompts) {
  const pictures = createSamplePictures();
  return {
    pickPicture: () => prompts.show('gallery', {pictures: [...pictures]}, picture => picture),
    controls: {
      getPictures: (): readonly Picture[] => [...pictures],
      addPicture(fields: Parameters<typeof createPicture>[0]): Picture {
        const picture = createPicture(fields);
        pictures.push(picture);
        return picture;
      },
    },
  };
}
