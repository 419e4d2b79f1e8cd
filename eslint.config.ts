import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Imports point one way: dev → app, server → contract. Tests may import from dev. */
const FORBIDDEN_IMPORTS = {
  contract: ['app', 'server', 'dev', 'e2e', 'benchmarks'],
  app: ['server', 'dev', 'e2e', 'benchmarks'],
  server: ['app', 'dev', 'e2e', 'benchmarks'],
  dev: ['e2e', 'benchmarks'],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'benchmarks/output']),
  { files: ['app/**', 'dev/**/*.tsx'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 400, skipBlankLines: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{contract,server,app,dev,benchmarks}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{contract,server}/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  Object.entries(FORBIDDEN_IMPORTS).map(([workspace, forbiddenWorkspaces]) => ({
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@fairsies/(${forbiddenWorkspaces.join('|')})(/|$)|(\\.\\./)+(${forbiddenWorkspaces.join('|')})/)`,
              message: `${workspace} must not import from ${forbiddenWorkspaces.join(', ')}.`,
            },
          ],
        },
      ],
    },
  })),
  {
    files: ['{app,contract}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass an adapter instead.' }],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          }),
        ),
        { property: 'formatToParts', message: 'Hermes implements it on Android only.' },
        { object: 'Alert', property: 'alert', message: 'Use a sheet or a toast.' },
      ],
    },
  },
);
