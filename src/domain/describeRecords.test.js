import {describeRecords} from './describeRecords';

test.each([
  [['layout'], 'your layout'],
  [['theme/a'], '1 theme'],
  [['layout', 'theme/a', 'theme/b'], 'your layout and 2 themes'],
  [['settings', 'profile/a', 'schedule/a'], 'your settings, 1 profile and 1 schedule'],
  [['journal'], 'your last change'],
])('the storage keys %j read as "%s"', (storageKeys, expected) => {
  expect(describeRecords(storageKeys)).toBe(expected);
});
