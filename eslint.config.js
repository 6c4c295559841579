const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns-tz', '@expo-google-fonts/manrope'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by subpath: the barrel adds the whole package to the bundle.',
  }),
);

// Each layer may import only from the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api', 'zip', 'services'],
  ['domain'],
];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((directory) => `./src/${directory}`)),
  message: 'Imports run one way: screens, components, hooks, store, api/zip/services, domain.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this, although the types allow it.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'coverage', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './e2e', './scripts'],
              message: 'The app never imports stand-ins or tooling.',
            },
            {
              target: ['./src/screens', './src/components'],
              from: ['./src/api', './src/zip', './src/services'],
              message: 'Screens reach I/O through hooks.',
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry passes stand-ins in.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|some|every|find|reduce|forEach|take|drop|toArray)$/]',
          message: `Iterator helper. ${HERMES_MESSAGE}`,
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', 'expo*', '@react*', 'axios*', 'zustand*', 'node:*', '@/theme*'],
              message: 'domain/ is pure: no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
]);
