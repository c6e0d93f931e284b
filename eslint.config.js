const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A folder imports only from those after it. */
const LAYERS = ['app', 'components', 'state', 'device', 'lib', 'constants'];
const SCREENS = ['calculator', 'currency', 'base', 'units', 'settings'];
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run downward: ${LAYERS.join(' → ')}.`,
}));

const screenZones = SCREENS.map((screen) => ({
  target: `components/!(${screen})/**`,
  from: `components/${screen}/**`,
  message:
    'A screen is imported by its route or by laterScreens alone. Move what is shared out of its folder.',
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
