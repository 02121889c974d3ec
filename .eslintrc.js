// Each layer may import itself and the layers listed for it.
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  device: ['domain'],
  native: ['device', 'domain'],
  storage: ['device', 'domain'],
  store: ['storage', 'device', 'domain'],
  services: ['store', 'storage', 'device', 'domain'],
  components: ['theme', 'device', 'domain'],
  panel: ['components', 'theme', 'services', 'store', 'device', 'domain'],
  screens: ['panel', 'components', 'theme', 'services', 'store', 'device', 'domain'],
  navigation: ['screens', 'components', 'theme', 'services', 'store', 'device', 'domain'],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const APP_ONLY_LIBRARIES = {
  group: [
    '@react-navigation/*',
    '@shopify/flash-list',
    'react-native-draggable-flatlist',
    'react-native-gesture-handler',
    'react-native-reanimated',
    'react-native-screens',
    'react-native-worklets',
  ],
  message: 'Only screens/ and navigation/ may load this library: the panel process stays small.',
};

const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/blur',
    '@react-native-documents/picker',
    'react-native-image-picker',
    'react-native-linear-gradient',
    'react-native-mmkv',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only native/ may import this library. Use the Device interface.',
};

function forbidDirectories(directories) {
  return {
    group: directories.flatMap(directory => [`../${directory}/**`, `../**/${directory}/**`]),
    message: 'This import points against the layer order in docs/architecture.md.',
  };
}

function createLayerOverride(layer) {
  const forbiddenLayers = LAYERS.filter(
    other => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  );
  const patterns = [forbidDirectories([...forbiddenLayers, 'dev', 'test'])];
  if (layer !== 'native') {
    patterns.push(NATIVE_ONLY_LIBRARIES);
  }
  if (layer !== 'screens' && layer !== 'navigation') {
    patterns.push(APP_ONLY_LIBRARIES);
  }
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'build/', 'coverage/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['test/**', '*.test.*'], env: {jest: true, node: true, es2022: true}},
    {files: ['dev/**', 'bench/**', 'scripts/**', 'test/e2e/**'], env: {browser: true}},
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', {patterns: ['./native/**', '../dev/**', '../test/**']}],
        'no-restricted-properties': [
          'error',
          {object: 'Platform', message: 'src/ is Android code and has no platform branch.'},
        ],
      },
    },
    ...LAYERS.map(createLayerOverride),
  ],
};
