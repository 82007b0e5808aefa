const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

const DEV_AND_TEST_IMPORTS = {
  regex: '^\\..*/(dev|test)/',
  message: 'Only dev/ and tests may import dev/ or test/.',
};
const SERVER_IMPORTS = {
  regex: '^\\..*/server/|^@dueback/server',
  message: 'Only dev/ and tests may import server/.',
};
const APP_IMPORTS = {
  regex: '^(\\.\\./)+src/',
  message: 'domain/ and server/ must not import the app.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^\\.(.*/)?native(/|$)',
  message: 'Only index.js may import src/device/native/.',
};
const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@env',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-bluetooth-classic',
    'react-native-camera-kit',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Access this module through DeviceServices.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react)',
  message: 'domain/ must run in both Hermes and Node.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/build/',
      '**/dist/',
      '.cache/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: {'import-sort': importSortPlugin},
    rules: {
      'import-sort/imports': 'error',
      'react/react-in-jsx-scope': 'off',
      'no-nested-ternary': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(
    ['src/**'],
    [
      DEV_AND_TEST_IMPORTS,
      SERVER_IMPORTS,
      NATIVE_ADAPTER_IMPORTS,
      NATIVE_LIBRARY_IMPORTS,
    ],
  ),
  restrictImports(
    ['index.js', 'src/device/native/**'],
    [DEV_AND_TEST_IMPORTS, SERVER_IMPORTS],
  ),
  restrictImports(
    ['domain/src/**'],
    [DEV_AND_TEST_IMPORTS, SERVER_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS],
  ),
  restrictImports(['server/src/**'], [DEV_AND_TEST_IMPORTS, APP_IMPORTS]),
];
