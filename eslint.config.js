const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A folder imports only from those after it. */
const LAYERS = ['app', 'components', 'state', 'device', 'lib', 'constants'];
const SCREENS = ['calculator', 'currency', 'base', 'units', 'settings'];
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];

/** Of a browser's and Node's globals, those that React Native has too and that the app may use. */
const ON_A_PHONE =
  /^(console|performance|AbortController|AbortSignal|(set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame)$/;
const missingGlobals = ['globalThis', ...Object.keys({ ...globals.browser, ...globals.node })]
  .filter((name) => !ON_A_PHONE.test(name))
  .map((name) => ({ name, message: 'A phone may lack this. Use it in a .web file.' }));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run downward: ${LAYERS.join(' → ')}.`,
}));

const screenZones = SCREENS.map((screen) => ({
  target: `components/!(${screen})/**`,
  from: `components/${screen}/**`,
  message: 'A screen is imported by its route alone. Move what is shared out of its folder.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results', 'expo-env.d.ts'] },
  expo,
  { rules: { 'no-eval': 'error', 'no-new-func': 'error', 'import/no-named-as-default': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones] }],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingGlobals,
        { name: 'Intl', message: 'Hermes lacks most of Intl, and its NumberFormat goes through a double.' },
      ],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['lib/**', 'constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@react|expo|@expo)', message: 'This folder is plain TypeScript.' }] },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { jest: 'readonly' } } },
]);
