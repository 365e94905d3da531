const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'testing/**', 'e2e/**'];

/** The directories of src/ that each layer may import, besides its own. */
const ALLOWED_LAYER_IMPORTS = {
  lib: [],
  domain: ['data', 'lib'],
  importer: ['domain', 'lib'],
  theme: ['domain'],
  components: ['theme', 'domain'],
  platform: ['domain', 'lib'],
  db: ['platform', 'domain', 'lib'],
  services: ['db', 'platform', 'importer', 'domain', 'data', 'lib'],
  store: ['services', 'db', 'platform', 'domain', 'lib'],
  hooks: ['store', 'services', 'db', 'platform', 'components', 'theme', 'domain', 'lib'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
}));

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'RelativeTimeFormat',
    'DisplayNames',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const HERMES_MISSING_SYNTAX = [
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/]',
    message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']",
    message: 'TextDecoder supports only utf-8 on Hermes.',
  },
];
const DATABASE_WRITE_SYNTAX = {
  selector:
    "MemberExpression[property.name='write']:matches([object.name='database'], [object.property.name='database']), ObjectPattern > Property[key.name='write']",
  message: "Only src/services calls database.write. Add a function to the entity's service.",
};

const FFLATE_WORKER_IMPORTS = {
  group: ['fflate'],
  importNamePattern: '^(Async.*|zip|unzip|deflate|inflate|gzip|gunzip)$',
  message: 'It needs Worker, which Hermes does not implement.',
};
const DEVICE_ADAPTER_IMPORTS = {
  group: ['**/platform/device/*'],
  message: 'Only entry points import device adapters.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)($|[-/])',
  message: 'This layer must run in plain Node.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `require` defers the evaluation of large modules until their first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
      // `async` turns the exception of a synchronous device call into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './testing'], message: 'Not part of a release.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'Worker', 'document', 'window', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: [FFLATE_WORKER_IMPORTS, DEVICE_ADAPTER_IMPORTS] }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX, DATABASE_WRITE_SYNTAX],
    },
  },
  {
    files: ['src/services/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX] },
  },
  {
    files: ['src/{lib,domain,importer,db,services}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [FFLATE_WORKER_IMPORTS, DEVICE_ADAPTER_IMPORTS, FRAMEWORK_IMPORTS] },
      ],
    },
  },
]);
