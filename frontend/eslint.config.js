const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A directory may import only from the directories after it.
const LAYERS = [
  'dev',
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'theme',
  'utils',
  'config',
];
const TEST_DIRECTORIES = ['__tests__', 'e2e'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...TEST_DIRECTORIES, ...LAYERS.slice(0, index)],
}));

const barrelImports = [
  { name: 'date-fns', message: 'Import date-fns/<function>. The index module adds 0.25 MB.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from @/theme/icons.' },
  { name: 'zod', message: 'Import zod/mini.' },
];

const nativeControls = {
  name: 'react-native',
  importNames: ['Button', 'Pressable', 'Switch', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use the control in @/components/ui.',
};

// Node and Chromium have these, so no test would notice that Hermes does not.
const missingIntlClasses = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'services/api/generated', 'expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, { target: 'components/ui', from: 'components', except: ['./ui'] }],
        },
      ],
      'no-restricted-imports': ['error', ...barrelImports, nativeControls],
      'no-restricted-properties': ['error', ...missingIntlClasses],
    },
  },
  {
    files: ['components/ui/**'],
    rules: { 'no-restricted-imports': ['error', ...barrelImports] },
  },
]);
