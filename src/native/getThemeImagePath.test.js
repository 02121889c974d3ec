import {createId} from '../domain/fields';
import {getThemeImagePath} from './getThemeImagePath';

const IMAGE_DIRECTORY = '/data/files/theme-images';

test('returns the path of an image with a generated name', () => {
  const path = `${IMAGE_DIRECTORY}/${createId()}.img`;

  expect(getThemeImagePath(`file://${path}`, IMAGE_DIRECTORY)).toBe(path);
});

test.each([
  ['another directory', 'file:///data/files/mmkv/a.img'],
  ['a sibling directory with the same prefix', `file://${IMAGE_DIRECTORY}-old/a.img`],
  ['a parent segment', `file://${IMAGE_DIRECTORY}/../a.img`],
  ['an encoded parent segment', `file://${IMAGE_DIRECTORY}/%2e%2e%2fa.img`],
  ['the directory itself', `file://${IMAGE_DIRECTORY}/`],
  ['another scheme', `content://${IMAGE_DIRECTORY}/a.img`],
])('refuses a URI with %s', (_, uri) => {
  expect(() => getThemeImagePath(uri, IMAGE_DIRECTORY)).toThrow('uri is not an image in');
});
