import {colord} from 'colord';
import {compositeColor, measureContrast} from '../domain/themes/color';
import {DARK_COLORS, LIGHT_COLORS} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACE_KEYS = ['background', 'surface', 'raised', 'raisedInset'];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_name, colors) => {
  const surfaces = SURFACE_KEYS.map(key => colord(colors[key]));

  function expectReadable(textKey, backgrounds) {
    const contrasts = backgrounds.map(surface => measureContrast(colord(colors[textKey]), surface));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  }

  test.each(['text', 'textSecondary', 'errorText', 'successText'])(
    '%s is readable on every surface',
    textKey => expectReadable(textKey, surfaces),
  );

  test.each([
    ['text', 'fillStrong'],
    ['textSecondary', 'fill'],
    ['onAccent', 'accent'],
    ['onInverse', 'inverse'],
    ['errorText', 'errorFill'],
  ])('%s is readable on %s over every surface', (textKey, fillKey) => {
    const fills = surfaces.map(surface => compositeColor(colord(colors[fillKey]), surface));
    expectReadable(textKey, fills);
  });
});
