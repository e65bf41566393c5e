import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.ts', 'test/**'];
const toolConfigs = ['*.config.ts'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/*.generated.*',
    '**/.data',
    'apps/mobile/android',
    'apps/mobile/ios',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 350 }],
      'no-nested-ternary': 'error',
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, ...toolConfigs],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'product',
    files: ['apps/*/src/**', 'packages/**', 'integrations/**'],
    rules: { 'no-console': 'error' },
  },
  {
    name: 'react',
    files: ['apps/mobile/src/**', 'dev/browser/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    name: 'CommonJS tool settings',
    files: ['**/*.cjs', 'apps/mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
