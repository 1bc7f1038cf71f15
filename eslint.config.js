import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const app = ['mobile/**/*.{js,ts,tsx}', 'dev/mobile/**/*.{js,ts,tsx}'];
const tests = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/expo-env.d.ts',
    'test-results',
    'playwright-report',
  ]),
  {
    files: app,
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    // The type check already covers these, and they are the slowest rules by far.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: app,
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes has only part of it.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
          message: 'Hermes has only part of Intl. Use formatRupees or useDates.',
        },
        {
          selector:
            'ObjectExpression:has(> [key.name=pollingInterval]):not(:has(> [key.name=skipPollingIfUnfocused]))',
          message: 'Add skipPollingIfUnfocused, so that polling rests in the background.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,ts}'],
    ignores: app,
    extends: [js.configs.recommended, typescript.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
]);
