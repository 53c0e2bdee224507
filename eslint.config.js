import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const UNTYPED_FILES = [
  'test/**',
  'bench/performance/**',
  '**/*.test.{ts,tsx}',
  '*.config.{js,ts}',
  '**/*.{js,mjs,cjs}',
];
const APP_SOURCE = './apps/native/src';

// `target` must not import from `from`.
const IMPORT_BOUNDARIES = [
  {
    target: ['./apps', './functions', './packages', './scripts'],
    from: ['./dev', './test', './bench'],
  },
  { target: './packages', from: ['./apps', './functions', './scripts'] },
  { target: './apps', from: ['./functions', './scripts'] },
  { target: './functions', from: ['./apps', './scripts'] },
  { target: './apps/native', from: './apps/console' },
  { target: './apps/console', from: APP_SOURCE },
  { target: './dev', from: ['./test', './bench'] },
  { target: `${APP_SOURCE}/features`, from: [`${APP_SOURCE}/navigation`, `${APP_SOURCE}/device`] },
  {
    target: [`${APP_SOURCE}/ui`, `${APP_SOURCE}/lib`],
    from: [`${APP_SOURCE}/features`, `${APP_SOURCE}/navigation`, `${APP_SOURCE}/device`],
  },
  { target: `${APP_SOURCE}/lib`, from: `${APP_SOURCE}/ui` },
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.next/',
    '**/.expo/',
    '.output/',
    'dev/app/public/',
    '**/next-env.d.ts',
  ]),
  expoConfig,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['packages/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'firebase*'] }],
    },
  },
  {
    files: ['apps/**', 'functions/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a color from @jabstep/design-tokens.',
        },
      ],
    },
  },
  {
    files: ['apps/native/**', 'packages/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'Segmenter',
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'toSorted',
          'groupBy',
        ].map((property) => ({ property, message: 'Hermes may not implement this.' })),
      ],
    },
  },
  { files: UNTYPED_FILES, extends: [typescript.configs.disableTypeChecked] },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
