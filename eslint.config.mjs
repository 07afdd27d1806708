import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'In src/, only test files may import dev/, test/ or scripts/.',
};
const SCREEN_IMPORTS = { regex: '/screens/', message: 'Imports run screens → components → services.' };
const COMPONENT_IMPORTS = { ...SCREEN_IMPORTS, regex: '/components/' };
const STORE_IMPORTS = {
  regex: '^react-redux$|/services/store/|(Slice|Thunks|Selectors)$|/createNative',
  message: 'A component receives props; it imports only types and pure functions from services.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor']),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.strict] },
  { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'structuredClone', 'TextDecoder'] },
  },
  restrictImports('src', []),
  restrictImports('src/components', [SCREEN_IMPORTS, STORE_IMPORTS]),
  restrictImports('src/services', [SCREEN_IMPORTS, COMPONENT_IMPORTS]),
);
