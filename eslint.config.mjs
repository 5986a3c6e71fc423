import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', '**/{vite,vitest,playwright}.config.*'];

const APP_FILES = ['{app,src,modules}/**/*.{ts,tsx}', 'index.ts'];

const THE_APP = { regex: '^@/|(^|/)\\.\\./(src|app)/', message: 'Share code with the app through contract/.' };
const THE_SERVER = { regex: '(\\.\\./|^@driving-tracker/)server(/|$)', message: 'Share code through contract/.' };
const THE_CONSOLE = { regex: '(\\.\\./|^@driving-tracker/)admin(/|$)', message: 'Share code through contract/.' };
const THE_SIMULATOR = { regex: '(^|/)simulator(/|$)', message: 'A phone build holds nothing of the simulator.' };
const ANYTHING_IMPURE = {
  regex: '^(?!\\.|@/(recording|types)/|@driving-tracker/contract$|zod$)|/(services|hooks|simulator)/',
  message: 'src/recording/ is pure: no React, Expo, service, clock or storage.',
};
const WHOLE_LIBRARIES = {
  regex: '^(date-fns(/locale)?|@expo/vector-icons)$',
  message: 'Metro bundles all that an index exports. Import the one part, as in date-fns/addMonths.',
};

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, WHOLE_LIBRARIES] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-*/', '.expo/', '.data/', 'ios/', 'android/', 'coverage/', 'playwright-report/']),
  js.configs.recommended,
  ts.configs.recommended,
  { rules: { eqeqeq: 'error', 'max-lines': ['error', 300] } },
  { files: TESTS, rules: { 'max-lines': ['error', 500] } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    // Stand-ins and Fastify plugins are async to fit an interface.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['{app,src,admin}/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },

  forbidImports(APP_FILES, [THE_SERVER, THE_CONSOLE]),
  forbidImports(APP_FILES, [THE_SERVER, THE_CONSOLE, THE_SIMULATOR], ['src/simulator/**', '**/*.web.*']),
  forbidImports(['server/**/*.ts'], [THE_APP, THE_CONSOLE]),
  forbidImports(['admin/**/*.{ts,tsx}'], [THE_APP, THE_SERVER]),
  forbidImports(['contract/**/*.ts'], [THE_APP, THE_SERVER, THE_CONSOLE]),
  forbidImports(['src/recording/**/*.ts'], [ANYTHING_IMPURE]),
  {
    files: ['src/recording/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'setInterval', 'fetch', 'crypto'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
);
