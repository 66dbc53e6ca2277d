import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FOLDERS = ['components', 'constants', 'hooks', 'i18n', 'navigation', 'services'];

/** Keeps imports pointing one way. Tests may import from anywhere. */
const mayNotImport = (files, folders) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import icons one by one.',
          },
        ],
        patterns: [
          { regex: `^(\\.\\.?/)+(${folders.join('|')})/`, message: 'See docs/architecture.md.' },
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ['android', 'ios', '.cache', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      globals: { __dirname: 'readonly', module: 'writable', require: 'readonly' },
    },
  },
  {
    // `require` is how Metro leaves a bundled file unread until it is needed.
    files: ['**/*.cjs', 'services/device/bundled.ts', 'assets/lessons/*.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['index.js', 'App.tsx', 'src/**', 'navigation/**'], ['dev', 'server']),
  mayNotImport(['{components,constants,hooks,i18n,services}/**'], ['dev', 'server', 'src']),
  mayNotImport(['common/**'], ['dev', 'server', 'src', ...APP_FOLDERS]),
  mayNotImport(['server/**'], ['dev', ...APP_FOLDERS]),
);
