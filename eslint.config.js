const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}', 'apps/mobile/tests/**', 'benchmarks/**', 'e2e/**'];

// Importing these package roots bundles every font, icon set or locale that they contain.
const packageRootImports = [
  '@expo-google-fonts/inter',
  '@expo-google-fonts/plus-jakarta-sans',
  '@expo/vector-icons',
  'date-fns',
  'date-fns/locale',
].map((name) => ({
  name,
  message: `Import a single module from ${name}.`,
  allowTypeImports: true,
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/expo-env.d.ts',
    'apps/mobile/lib/api/generated.ts',
    'screenshots/',
    'server/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/apps/mobile` } } },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks the same, and these rules parse every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'production code of the app',
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'apps/mobile/dev/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from the dev entry instead.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: packageRootImports,
          patterns: [
            {
              regex: '^(@|\\.{1,2})/(.*/)?(dev|tests)(/|$)',
              message: 'Production code must not import from dev/ or tests/.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
]);
