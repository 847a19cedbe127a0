const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories under src/, highest layer first. A layer may not import the layers above it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores'],
  ['api', 'database'],
  ['platform'],
  ['core'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${higherDirectory}`,
      except: higherDirectory === 'api' ? ['./types.ts'] : [],
    })),
);

const isolationZones = [
  { target: './src', from: ['./dev', './test'] },
  { target: ['./src/!(platform)/**', './src/*.tsx'], from: './src/platform/native' },
];

/** Metro bundles every module that an entry point exports, used or not. */
const OVERSIZED_IMPORTS = [
  { regex: '^zod(?!/v3$)', message: 'Import zod/v3. The other entry points bundle every locale.' },
  { regex: '^es-toolkit(/\\w+)?$', message: 'Import one function, as in es-toolkit/array/chunk.' },
];

const strictTypeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.strictTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  globalIgnores([
    'android',
    'build',
    'dev/preview/dist',
    'ios',
    'server',
    '**/.expo',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { patterns: OVERSIZED_IMPORTS }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.ts', '{src,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...strictTypeCheckedRules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Adapters implement asynchronous interfaces with synchronous library calls.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...isolationZones] }],
    },
  },
]);
