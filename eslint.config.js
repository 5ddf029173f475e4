const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PRODUCTION_FILES = ['index.ts', '{app,components,lib,stores,types}/**/*.{ts,tsx}'];

/** From the top layer down. A directory imports from its own layer and the layers after it. */
const LAYERS = [
  ['dev', 'test'],
  ['index.ts', 'app'],
  ['components'],
  ['lib/hooks', 'stores'],
  ['lib/services', 'lib/sync', 'lib/backup', 'lib/export'],
  ['lib/storage', 'lib/api', 'lib/device'],
  ['lib/cards', 'lib/history', 'lib/rounds', 'lib/sessions', 'lib/stats', 'lib/text', 'types'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from a higher layer to a lower one; see LAYERS in eslint.config.js.',
}));

const barrelImports = [
  '@expo-google-fonts/barlow-condensed',
  '@expo-google-fonts/inter',
  'date-fns',
  'lucide-react-native',
  'lucide-react-native/icons',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each member by its own path; the barrel file puts all of them in the bundle.',
}));

const hermesMessage = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'coverage',
    'test-results',
    'lib/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package to find errors that TypeScript reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Intl', property: 'Segmenter', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'crypto', property: 'randomUUID', message: hermesMessage },
      ],
    },
  },
]);
