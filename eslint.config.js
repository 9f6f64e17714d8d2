const reactNativeConfig = require('@react-native/eslint-config/flat');

/** The layers of `src/`, highest first. A layer imports only from those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'database',
  'api',
  'platform',
  'i18n',
  'constants',
];
const FIRST_LAYER_WITHOUT_REACT = APP_LAYERS.indexOf('services');
const LAST_LAYER_WITHOUT_REACT = APP_LAYERS.indexOf('api');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Product code must work with dev/, test/ and bench/ deleted.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-uuid',
    'react-native-vision-camera',
    'react-native-zip-archive',
    '**/platform/native/*',
  ],
  message: 'Reach the device through Platform. Only src/platform/native/ imports its libraries.',
};

const REACT_IMPORTS = {
  regex: '^react(-native)?$',
  message: 'This layer also runs in background tasks and in Node, so it cannot use React.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const patterns = [TOOLING_IMPORTS, DEVICE_LIBRARY_IMPORTS];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${APP_LAYERS.slice(0, layerIndex).join('|')})(/|$)`,
      message: `src/${layer}/ cannot import from a higher layer.`,
    });
  }
  if (layerIndex >= FIRST_LAYER_WITHOUT_REACT && layerIndex <= LAST_LAYER_WITHOUT_REACT) {
    patterns.push(REACT_IMPORTS);
  }
  return restrictImports([`src/${layer}/**/*.{ts,tsx}`], patterns);
}

module.exports = [
  { ignores: ['android/', 'ios/', '**/dist/', '**/build/', '.data/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  ...APP_LAYERS.map(restrictLayerImports),
  restrictImports(
    ['src/platform/native/**/*.{ts,tsx}', '{domain,server}/**/*.ts'],
    [TOOLING_IMPORTS],
  ),
  {
    files: ['App.tsx', '{src,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      // Node and browsers have these globals; Hermes does not.
      'no-restricted-globals': [
        'error',
        'Buffer',
        'document',
        'localStorage',
        'structuredClone',
        'TextDecoder',
        'window',
      ],
    },
  },
  { files: TEST_FILES, rules: { 'jest/expect-expect': 'error' } },
];
