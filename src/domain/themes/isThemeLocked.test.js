import {BUILT_IN_THEMES} from '../builtInThemes';
import {decodeShareCode, encodeShareCode} from '../shareCode';
import {isThemeLocked} from './isThemeLocked';

const findTheme = themeId => BUILT_IN_THEMES.find(({id}) => id === themeId);
const createUnflaggedCopy = (themeId, changes) => ({
  ...findTheme(themeId),
  premium: false,
  ...changes,
});

test('without Pro, exactly the premium built-ins are locked', () => {
  expect(BUILT_IN_THEMES.filter(theme => isThemeLocked(theme, false))).toEqual(
    BUILT_IN_THEMES.filter(theme => theme.premium),
  );
});

test('with Pro, nothing is locked', () => {
  expect(BUILT_IN_THEMES.filter(theme => isThemeLocked(theme, true))).toEqual([]);
});

test('an edit of a premium theme stays locked through a share code', () => {
  const code = encodeShareCode({...findTheme('amethyst'), accent: '#00FF00'});

  expect(isThemeLocked(decodeShareCode(code).theme, false)).toBe(true);
});

test.each([
  ['no change', 'amethyst', {}],
  ['one color step', 'amethyst', {textColor: '#FFFFFE'}],
  ['one blur step', 'amethyst', {blur: findTheme('amethyst').blur + 1}],
  ['a blur behind an opaque panel', 'nebula', {blur: 25}],
  [
    'its color written as a gradient',
    'nebula',
    {bgType: 'gradient', bgColors: ['#000000', '#000000']},
  ],
  ['an unused second color', 'nebula', {bgColors: ['#000000', '#FF0000']}],
  ['a style that draws the same', 'nebula', {style: 'minimal'}],
])('an unflagged copy of a premium theme with %s is locked', (_, themeId, changes) => {
  expect(isThemeLocked(createUnflaggedCopy(themeId, changes), false)).toBe(true);
});

test.each([
  ['accent', {accent: '#00FF00'}],
  ['background', {bgColors: ['#003300']}],
  ['image', {bgType: 'image'}],
])('an unflagged theme with its own %s is free', (_, changes) => {
  expect(isThemeLocked(createUnflaggedCopy('nebula', changes), false)).toBe(false);
});
