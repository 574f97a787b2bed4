const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run down this list, never up.
const LAYERS = [
  'app',
  'features/onboarding',
  'features/home',
  'features/settings',
  'features/lifecycle',
  'features/session',
  'features/blocking',
  'features/counting',
  'features/pose',
  'features/balance',
  'features/subscription',
  'features/stats',
  'shared',
  'theme',
].map((layer) => `./src/${layer}`);

const zones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'A lower layer never imports a higher one: see docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['dist', 'public', 'ios', 'android', 'coverage', '.expo', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**', 'modules/**'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Nothing in the app is logged, so no keypoint can be.
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.raw=/^[\'"]/])',
          message: 'A browser shows text that is outside a Text, but on a phone it is an error.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'config/**', 'scripts/**', 'targets/**', 'src/plugins/**', 'src/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['src/__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
