const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const DEV_IMPORTS = {
  group: ['**/dev/**', '@tests/**'],
  message: 'Production code must not import dev/ or tests/.',
};
const SCREEN_IMPORTS = { group: ['**/screens/**'], message: 'Only a route imports a screen.' };
const DATA_IMPORTS = {
  group: ['**/persistence/**', '**/api/**', '**/services/**'],
  allowTypeImports: true,
  message: 'A view receives data from its view model.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react|nativewind|axios|node:)|(^|/)(api|services)/',
  message: 'The keyboard core runs in Hermes, JavaScriptCore and Node, and has no path to the network.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/**',
      '**/.expo/**',
      'android/**',
      'ios/**',
      'server/**',
      'test-results/**',
      'targets/*/assets/**',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks namespace members; this rule would parse every imported package again.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // For a file that matches several entries, the last one applies.
  restrictImports(['index.ts', '{src,modules,plugins,tools}/**'], [DEV_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/app/**'], [DEV_IMPORTS]),
  restrictImports(['src/{screens,components}/**/*.tsx'], [DEV_IMPORTS, SCREEN_IMPORTS, DATA_IMPORTS]),
  restrictImports(
    ['src/keyboard/{engine,controller,layouts}/**'],
    [DEV_IMPORTS, SCREEN_IMPORTS, PLATFORM_IMPORTS],
  ),
  {
    files: ['src/keyboard/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
]);
