import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const MOBILE_SOURCE = './apps/mobile/app';
const SERVER_SOURCE = './apps/server/src';

/** For each directory of the app, the directories that it must not import. */
const FORBIDDEN_MOBILE_IMPORTS = {
  navigation: ['store', 'services'],
  screens: ['store', 'services'],
  components: ['navigation', 'screens', 'hooks', 'store', 'services'],
  hooks: ['navigation', 'screens', 'components'],
  store: ['navigation', 'screens', 'components', 'hooks'],
  services: ['navigation', 'screens', 'components', 'hooks', 'store'],
  utils: ['navigation', 'screens', 'components', 'hooks', 'store', 'services'],
  content: ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'utils'],
  'design-system': ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'utils'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_MOBILE_IMPORTS).map(([directory, forbiddenDirectories]) => ({
    target: `${MOBILE_SOURCE}/${directory}`,
    from: forbiddenDirectories.map((name) => `${MOBILE_SOURCE}/${name}`),
  })),
  {
    target: [MOBILE_SOURCE, './apps/mobile/App.js', './apps/mobile/index.js', SERVER_SOURCE],
    from: ['.', './apps/mobile', './apps/server'].flatMap((root) => [
      `${root}/dev`,
      `${root}/test`,
    ]),
    message: 'Product code must not import dev/ or test/.',
  },
  {
    target: `${SERVER_SOURCE}/!(adapters)/**/*`,
    from: `${SERVER_SOURCE}/adapters`,
    message: 'Only entry points import adapters; features receive them by injection.',
  },
  { target: `${SERVER_SOURCE}/common`, from: SERVER_SOURCE, except: ['./common'] },
  { target: './apps/server/migrations', from: [SERVER_SOURCE, './packages'] },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  { target: './packages', from: './apps' },
];

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/coverage/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['apps/server/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
  },
  {
    files: ['apps/mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
    },
  },
  { files: ['apps/mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
  // Callbacks passed to page.evaluate run in the browser.
  { files: ['test/**/*.js', 'bench/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['apps/mobile/app/**/*.js', 'apps/server/src/**/*.js', 'packages/*/src/**/*.js'],
    rules: { 'no-console': 'error' },
  },
];
