const NATIVE_LIBRARIES = {
  group: [
    '@adrianso/react-native-device-brightness',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-vision-camera*',
    'react-native-wallet-manager',
  ],
  message: 'Only src/platform/native may import a native-only library.',
};

const NATIVE_ADAPTERS = {
  group: ['**/platform/native', './native'],
  message: 'Only index.js may import src/platform/native.',
};

const DEVELOPMENT_CODE = {
  group: [
    '**/dev',
    '**/e2e',
    '**/bench',
    '**/server',
    'node:*',
    'react-dom',
    'react-native-web',
  ],
  message: 'Shipped code must not import development, server or browser code.',
};

const REACT_AND_IO = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '@tanstack/*',
    'axios',
    'nativewind',
    'zustand',
  ],
  message: 'src/domain must not import React or an I/O library.',
};

const BROWSER_GLOBALS = [
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const UI_LAYERS = ['screens', 'navigation', 'components'];
const DATA_LAYERS = ['services', 'storage', 'store'];
const SHIPPED_PATTERNS = [DEVELOPMENT_CODE, NATIVE_LIBRARIES, NATIVE_ADAPTERS];
const TEST_FILES = ['*.test.{ts,tsx}'];

/** Imports of types are erased from the bundle, so they may point to any layer. */
function restrictLayers(layerNames) {
  return {
    group: layerNames.map(name => `../**/${name}/**`),
    allowTypeImports: true,
    message:
      'Imports point one way: screens → hooks → services, storage, store → domain.',
  };
}

/** A later override replaces an earlier one's patterns, so each lists them all. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['@typescript-eslint'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    restrictImports(['./App.tsx', 'src/**'], SHIPPED_PATTERNS),
    restrictImports(['./index.js'], [DEVELOPMENT_CODE, NATIVE_LIBRARIES]),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...SHIPPED_PATTERNS, restrictLayers(['screens'])],
    ),
    restrictImports(
      [...DATA_LAYERS, 'platform'].map(name => `src/${name}/**`),
      [...SHIPPED_PATTERNS, restrictLayers([...UI_LAYERS, 'hooks'])],
    ),
    restrictImports(
      ['src/platform/native/**'],
      [
        DEVELOPMENT_CODE,
        restrictLayers([...UI_LAYERS, 'hooks', ...DATA_LAYERS]),
      ],
    ),
    restrictImports(
      ['src/domain/**'],
      [
        ...SHIPPED_PATTERNS,
        REACT_AND_IO,
        restrictLayers([...UI_LAYERS, 'hooks', ...DATA_LAYERS, 'platform']),
      ],
    ),
    {
      files: ['./App.tsx', './index.js', 'src/**'],
      rules: {'no-restricted-globals': ['error', ...BROWSER_GLOBALS]},
    },
    {
      files: ['*.config.js', '.*rc.js'],
      env: {node: true},
    },
    {
      files: ['dev/testing/**', './jest.*.js'],
      env: {jest: true},
    },
    {
      // Playwright's expect takes a message as its second argument.
      files: ['e2e/**'],
      rules: {'jest/valid-expect': 'off'},
    },
  ],
};
