const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** A folder may import only from the folders after it. */
const layers = [
  'navigation',
  'screens',
  'context',
  'components',
  'services',
  'platform',
  'domain',
  'styles',
  'locales',
  'config',
];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

/** Holds release code to the one-way rule, and away from development code and heavy barrels. */
const releaseImports = (files, above) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-globals': ['error', '__DEV__'],
    'no-restricted-imports': [
      'error',
      {
        paths: ['date-fns', '@expo/vector-icons', '@expo-google-fonts/ibm-plex-mono'].map(
          (name) => ({ name, message: 'Import the one subpath you need.' }),
        ),
        patterns: [
          {
            regex: `^(\\.\\./)+(${[...above, 'App'].join('|')})(/|$)`,
            message: 'Imports run down the list of src/ folders, never up.',
          },
          {
            regex: '^[./]+/(dev|test)(/|$)',
            message: 'Release code takes its stand-ins as arguments.',
          },
          ...(files[0].startsWith('src/') && !above.includes('components')
            ? [{ regex: '^firebase(/|$)', message: 'Only services talk to Firebase.' }]
            : []),
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/build', '**/.expo', 'functions/lib', 'test-results']),
  expo,
  {
    // TypeScript checks these, many times faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/styles/**', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  releaseImports(['index.ts', 'App.tsx', 'functions/src/**/*.ts'], []),
  ...layers.map((layer, at) => releaseImports([`src/${layer}/**/*.{ts,tsx}`], layers.slice(0, at))),
]);
