import {DEFAULT_THEME} from '../builtInThemes';
import {appendGradientStop, convertBackground, createStyleEdits} from './themeEdits';

test.each(['#000000', '#FFFFFF', '#808080', '#0F1734'])(
  'the stop appended to %s is another color',
  color => {
    const [first, second] = appendGradientStop([color]);

    expect(first).toBe(color);
    expect(second).toMatch(/^#[0-9A-F]{6}$/);
    expect(second).not.toBe(color);
  },
);

test('an image converts to its dominant color and releases its file', () => {
  const image = {bgType: 'image', bgColors: ['#204060'], bgImageUri: 'file:///a.img'};

  expect(convertBackground(image, 'color')).toEqual({
    bgType: 'color',
    bgColors: ['#204060'],
    bgImageUri: null,
  });
});

test('the AMOLED style makes the background opaque black', () => {
  expect({...DEFAULT_THEME, ...createStyleEdits('amoled')}).toMatchObject({
    bgType: 'color',
    bgColors: ['#000000'],
    transparency: 0,
  });
});
