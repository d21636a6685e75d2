// @ts-check
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The packages that each package's source may import. Only dev/, e2e/ and bench/ may import anything. */
const IMPORTS = {
  core: [],
  atlas: ['core'],
  planner: ['core', 'atlas'],
  'planner/src/solver': [],
  assistant: ['core', 'atlas', 'planner'],
  server: ['core', 'atlas', 'planner', 'assistant'],
  app: ['core'],
};

const importDirections = Object.entries(IMPORTS).map(([folder, allowed]) => ({
  files: [`${folder.includes('/') ? folder : `${folder}/src`}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@daymark/(?!(${allowed.join('|')})/)`,
            message: `${folder} may import ${allowed.join(', ') || 'no other package'}.`,
          },
          {
            regex: String.raw`^(\.\./)+(dev|test|[a-z]+/src)/`,
            message: 'Import another package by its name, and nothing from dev/ or test/.',
          },
        ],
      },
    ],
  },
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'app/src/generated']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // The solver reads typed arrays at indexes that it made itself.
    files: ['**/test/**', 'e2e/**', 'planner/src/solver/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    // Tests run on V8, so they cannot detect a missing Hermes API.
    files: ['app/src/**', 'core/src/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
          message: 'Hermes implements no other part of Intl.',
        },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro, Babel and Jest load their settings as CommonJS, and Jest hoists mock factories above imports.
    files: ['app/*.js', 'app/test/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirections,
);
