const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** Dependencies of production packages that run only in a build or a debug session. */
export const BUILD_ONLY_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(convert-source-map|flow-parser|hermes-compiler|loose-envify|metro-source-map)$/,
  /^(find-up|picocolors|plist|pngjs|tinyglobby|ws|yargs)$/,
  /^(@jest\/schemas|sf-symbols-typescript|type-fest)$/,
  /^(react-devtools-core|react-refresh)$/,
];

/** The copyright lines of the packages that are published without a license file. */
export const PACKAGE_COPYRIGHTS = {
  '@react-native-community/slider': 'Copyright (c) 2019 callstack',
  '@react-native/asset-utils': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  boolbase: 'Copyright (c) Felix Boehm',
  'metro-runtime': META_COPYRIGHT,
  'react-native-mmkv': 'Copyright (c) 2024 Marc Rousavy',
  'react-native-nitro-image': 'Copyright (c) 2025 Marc Rousavy',
  'react-native-vision-camera': 'Copyright (c) 2025 Marc Rousavy',
  'react-native-vision-camera-barcode-scanner': 'Copyright (c) 2025 Marc Rousavy',
};

const APACHE_LIBRARY_NAMES = [
  'AndroidX',
  'BlurView',
  'EventBus',
  'fbjni',
  'Folly',
  'Guava',
  'Kotlin',
  'Material Components for Android',
  'OkHttp',
  'Okio',
  'SoLoader',
];

/** The font, the icons and the main Android libraries. `path` defaults to licenses/<license>.txt. */
export const OTHER_LIBRARIES = [
  {name: 'Inter font', license: 'OFL-1.1', path: 'licenses/Inter.txt'},
  {name: 'Feather icons', license: 'MIT', copyright: 'Copyright (c) 2013-present Cole Bemis'},
  {name: 'Lucide icons', license: 'ISC', path: 'node_modules/lucide-react-native/LICENSE'},
  {name: 'MMKV', license: 'BSD-3-Clause', path: 'licenses/MMKV.txt'},
  ...['Fresco', 'Hermes', 'Yoga'].map(name => ({name, license: 'MIT', copyright: META_COPYRIGHT})),
  ...APACHE_LIBRARY_NAMES.map(name => ({name, license: 'Apache-2.0'})),
];
