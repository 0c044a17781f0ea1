import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const layer = (...names) => ({
  regex: `^(@src|(\\.\\./)*\\.\\.(/src)?)/(${names.join('|')})(/|$)`,
  message: 'Imports run one way: screens → data and state → db → core.',
});
const standIns = {
  regex: '^\\.\\.?/(.*/)?(dev|tests)/',
  message: 'Stand-ins are handed in by the dev entry.',
};
const frameworks = {
  regex: '^(react|expo|@react|@expo|zustand|@tanstack|i18next)',
  message: 'This layer runs without React or a device.',
};
const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }] },
});
const VIEWS = ['screens', 'components', 'theme'];

export default defineConfig(
  { ignores: ['**/.expo', '**/.build', '.cache', 'ios', 'android', 'dist', 'test-results'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'playwright.config.ts'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg marks the transforms x and y, which share their names with coordinates.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['tests/**/*.{ts,tsx}', 'playwright.config.ts'],
    extends: [tseslint.configs.recommended],
  },
  forbid(['*.ts', 'modules/**', 'plugins/**', 'scripts/**']),
  forbid(['app/**', 'src/**'], layer('platform')),
  forbid(['src/platform/**'], layer('screens', 'data', 'state', 'db')),
  forbid(['src/data/**', 'src/state/**'], layer('platform', ...VIEWS)),
  forbid(['src/db/**'], layer('platform', 'data', 'state', 'i18n', ...VIEWS), frameworks),
  forbid(['src/core/**'], layer('platform', 'data', 'state', 'db', 'i18n', ...VIEWS), frameworks),
  { files: ['playwright.config.ts'], rules: { 'no-restricted-imports': 'off' } },
);
