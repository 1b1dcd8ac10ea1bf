const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import its own directories and those listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['api', 'stores'],
  ['device', 'theme', 'lib', 'config'],
].map((directories) => directories.map((directory) => `./app/${directory}`));

const layerZones = LAYERS.flatMap((target, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((from) => ({
      target,
      from,
      // The API's generated types contain no code, so every layer may use them.
      except: from === './app/api' ? ['./types.ts'] : [],
      message:
        'Imports run one way: navigation, screens, components, api and stores, then the rest.',
    })),
);

const productionZone = {
  target: ['./app', './index.ts'],
  from: ['./dev', './test', './e2e', './scripts'],
  message: 'Production code must work with dev/ and the tests deleted.',
};

const MISSING_IN_HERMES = [
  ...['toSorted', 'union', 'intersection', 'difference'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'crypto' },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'server/',
      'app/api/schema.d.ts',
      'playwright-report/',
      'test-results/',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, productionZone] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import date-fns/<function>: the index adds 262 KB.' },
          ],
        },
      ],
      // TypeScript checks these, and each rule parses every imported package again.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'warn',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message: 'Import phosphor-react-native/src/icons/<Name>: the index adds 6.3 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((member) => ({
          ...member,
          message: 'Chromium and Node have it, but Hermes on a phone does not.',
        })),
      ],
    },
  },
  {
    files: ['dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Jest's mock factories cannot use imports, and Playwright names its fixture callback `use`.
    files: ['{test,e2e}/**'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
