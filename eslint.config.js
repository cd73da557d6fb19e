const reactNativeConfig = require('@react-native/eslint-config/flat');

const PHONE_ONLY_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
    '**/services/native/*',
  ],
  message: 'Only src/services/native/ imports a library that needs a phone.',
};
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ never imports dev/.' };
const UI_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**', '**/hooks/**'],
  message: 'Imports go one way: screens, store, domain.',
};
const IMPURE_IMPORTS = {
  group: ['react', 'react-*', '**/store/**', '**/sync/**', '**/services/**'],
  message: 'domain/ holds pure functions.',
};

function restrictImports(files, patterns) {
  return { files, ignores: ['**/*.test.*'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'test-results', 'src/types/api.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [DEV_IMPORTS, PHONE_ONLY_IMPORTS]),
  restrictImports(['src/{store,sync,documents}/**/*.ts'], [DEV_IMPORTS, PHONE_ONLY_IMPORTS, UI_IMPORTS]),
  restrictImports(['src/domain/**/*.ts'], [DEV_IMPORTS, PHONE_ONLY_IMPORTS, UI_IMPORTS, IMPURE_IMPORTS]),
  restrictImports(['src/services/native/**/*.{ts,tsx}'], [DEV_IMPORTS]),
];
