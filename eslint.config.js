import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const rules = {
  eqeqeq: ['error', 'smart'],
  'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
  'no-var': 'error',
  'prefer-const': 'error',
};

export default defineConfig([
  globalIgnores(['backend/generated', 'data', 'e2e/output', 'frontend/{.expo,android,dist,ios}']),
  js.configs.recommended,
  { ignores: ['frontend/**', 'common/**'], languageOptions: { globals: globals.node } },
  // common/ also runs on Hermes, so it gets only the globals that both have.
  { files: ['common/**'], languageOptions: { globals: { TextEncoder: 'readonly' } } },
  { files: ['common/**/*.test.js', 'common/test/**'], languageOptions: { globals: globals.node } },
  { files: ['{bench,e2e}/**'], languageOptions: { globals: globals.browser } },
  { files: ['frontend/**'], extends: [expo] },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**', 'frontend/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { rules },
]);
