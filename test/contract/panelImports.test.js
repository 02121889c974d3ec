import {listImportedFiles, listImportedLibraries} from '../support/importGraph';

const PANEL_ROOT = ['src/panel/PanelRoot.tsx'];
const APP_ROOTS = ['src/App.tsx', 'src/native/views/Blur.tsx', 'src/native/views/QrCamera.tsx'];

function findImports(entryPaths, pattern) {
  const imports = [...listImportedFiles(entryPaths), ...listImportedLibraries(entryPaths)];
  return imports.filter(name => pattern.test(name));
}

describe.each([
  ['ad code', /^src\/\w+\/ads\//],
  ['screen', /^src\/(screens|navigation)\//],
  ['navigation library', /^(@react-navigation\/|react-native-screens)/],
  ['Reanimated', /^react-native-(reanimated|worklets)/],
  ['gesture handler', /^react-native-gesture-handler/],
  ['camera', /^react-native-vision-camera/],
  ['blur library', /^@react-native-community\/blur/],
])('%s', (_name, pattern) => {
  test('is not reachable from the panel', () => {
    expect(findImports(PANEL_ROOT, pattern)).toEqual([]);
  });

  test('is found by the same check in the app', () => {
    expect(findImports(APP_ROOTS, pattern)).not.toEqual([]);
  });
});
