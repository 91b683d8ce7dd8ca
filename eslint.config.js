const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Top to bottom. A layer imports only the layers after it. */
const LAYERS = ['navigation', 'features', 'components', 'state', 'storage', 'services', 'domain'];
const FEATURES = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: './src/theme', from: './src', except: ['./theme'] },
  { target: './src/components/ui', from: './src', except: ['./components/ui', './theme'] },
  { target: './src/domain', from: './src/theme' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const barrelImports = [
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons: one font, not 19.' },
  { name: 'date-fns', message: 'Import the function from its subpath, such as date-fns/addDays.' },
  { name: 'zod', message: 'Import zod/v3, which is 600 KB less bytecode.' },
];

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map(
  (name) => ({ name, message: 'The app makes no network request.' }),
);

const missingInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((api) => ({ ...api, message: 'Hermes does not provide this API.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['*.js', 'dev/*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{test,e2e}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['index.ts', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...networkGlobals, 'window', 'document', '__DEV__'],
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { property: 'localeCompare', message: 'Hermes builds a collator per call. Reuse one.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [{ group: ['react*', 'expo*'], message: 'The domain is pure TypeScript.' }],
        },
      ],
    },
  },
]);
