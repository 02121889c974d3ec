import {DEFAULT_THEME} from '../builtInThemes';
import {createSavedTheme} from './sharedTheme';

const CREATED_AT = '2027-01-12T09:41:00.000Z';

test('a saved copy has its own id', () => {
  expect(createSavedTheme(DEFAULT_THEME, CREATED_AT).id).not.toBe(DEFAULT_THEME.id);
});

test('a saved copy is neither built-in nor dynamic', () => {
  const copy = createSavedTheme({...DEFAULT_THEME, dynamic: true}, CREATED_AT);

  expect(copy).toMatchObject({builtIn: false, dynamic: false});
});

test.each([{premium: true}, {bgImageUri: 'file:///a.jpg'}])('a saved copy inherits %j', fields => {
  expect(createSavedTheme({...DEFAULT_THEME, ...fields}, CREATED_AT)).toMatchObject(fields);
});
