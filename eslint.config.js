const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.ts', 'App.tsx', 'src/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/|^@silkfold/dev',
  message: 'Release code must not import from dev/ or test/.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@react-|@expo|node:)',
  message: 'core/ must not import React, Expo or Node modules.',
};
const DATA_IMPORTS = {
  regex: '(^|/)firebase(/|$)|async-storage|idb-keyval|^expo-file-system|^@silkfold/core/db/',
  message: 'Screens and components reach Firebase and storage only through stores.',
};

// Hermes lacks these, and tests on Node would not notice.
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'localeCompare'].map((property) => ({ property })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
    ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
    { property: 'throwIfAborted' },
    ...[
      'RelativeTimeFormat',
      'PluralRules',
      'DisplayNames',
      'supportedValuesOf',
      'Segmenter',
      'ListFormat',
      'Locale',
    ].map((property) => ({ object: 'Intl', property })),
  ],
  'no-restricted-globals': [
    'error',
    'crypto',
    'window',
    'document',
    'navigator',
    'localStorage',
    'indexedDB',
    'Buffer',
    '__DEV__',
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Browser stand-ins belong in dev/ and are passed in through services.',
    },
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/lib/',
    '**/.expo/',
    '.cache/',
    '.dev-data/',
    'screenshots/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: [...PHONE_FILES, 'core/**'], ignores: TEST_FILES, rules: HERMES_RULES },
  restrictImports([...PHONE_FILES, 'functions/**', 'website/**', 'scripts/**'], [DEV_IMPORTS]),
  restrictImports(['core/**'], [DEV_IMPORTS, UI_IMPORTS]),
  restrictImports(
    ['src/{screens,components}/**', 'website/src/{pages,components}/**'],
    [DEV_IMPORTS, DATA_IMPORTS],
  ),
]);
