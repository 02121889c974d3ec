import {BUILT_IN_THEMES, DEFAULT_THEME} from '../builtInThemes';
import {THEME_STYLES} from '../theme';
import {createDynamicTheme} from './createDynamicTheme';
import {filterThemes} from './filterThemes';

const dynamicTheme = createDynamicTheme(null);
const savedThemes = ['older', 'newer'].map(id => ({...DEFAULT_THEME, id, builtIn: false}));
const listSortedIds = themes => themes.map(({id}) => id).sort();

test('"all" lists every theme once', () => {
  expect(listSortedIds(filterThemes('all', {savedThemes, dynamicTheme}))).toEqual(
    listSortedIds([...savedThemes, dynamicTheme, ...BUILT_IN_THEMES]),
  );
});

test('"all" starts with one theme of each style', () => {
  const themes = filterThemes('all', {savedThemes: [], dynamicTheme});

  expect(themes.slice(0, THEME_STYLES.length).map(({style}) => style)).toEqual(THEME_STYLES);
});

test('"mine" lists the newest theme first', () => {
  expect(filterThemes('mine', {savedThemes, dynamicTheme})).toMatchObject([
    {id: 'newer'},
    {id: 'older'},
  ]);
});
