import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));

// React Native libraries ship their browser code as `.web` files, and JSX in `.js` files.
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const EXTENSIONS = [...BASE_EXTENSIONS.map(name => `.web${name}`), ...BASE_EXTENSIONS, '.json'];
const MODULE_TYPES = {'.js': 'jsx'} as const;

// Bundled when the server starts. A dependency that Vite discovers later reloads the page.
const DEPENDENCIES = [
  '@material/material-color-utilities',
  '@react-native-community/slider',
  '@react-native-vector-icons/feather/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@scure/base',
  '@shopify/flash-list',
  'colord',
  'colord/plugins/a11y',
  'colord/plugins/mix',
  'jsqr',
  'react',
  'react-dom/client',
  'react-native',
  'react-native-draggable-flatlist',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'unicode-segmenter/grapheme',
  'valibot',
  'zustand',
  'zustand/react/shallow',
  'zustand/vanilla',
];

/** Runs Reanimated's Babel plugin on the files that match `id` and can contain a worklet. */
function compileWorklets(id: RegExp): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {id, code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  const compileLibraryWorklets = compileWorklets(/react-native-draggable-flatlist\/.*\.js$/);
  return {
    root: `${projectDirectory}dev`,
    cacheDir: `${projectDirectory}.cache/vite`,
    define,
    plugins: [compileWorklets(/^(?!.*node_modules).*\.tsx?$/), compileLibraryWorklets],
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    oxc: {jsx: {runtime: 'automatic'}},
    optimizeDeps: {
      entries: ['index.html'],
      include: DEPENDENCIES,
      // Each icon is a small ES module of its own, which needs no bundling.
      exclude: ['lucide-react-native'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
        transform: {define},
        plugins: [compileLibraryWorklets],
      },
    },
    server: {host: '127.0.0.1'},
    preview: {host: '127.0.0.1'},
    build: {
      outDir: `${projectDirectory}build/preview`,
      emptyOutDir: true,
      // The first version with light-dark(). For older ones Vite rewrites it with other results.
      cssTarget: 'chrome123',
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes: MODULE_TYPES, checks: {moduleLevelDirective: false}},
    },
  };
});
