import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/__tests__/**'];
const APP_FILES = ['index.tsx', 'app/**', 'src/**'];

const PACKAGE_ROOTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons', 'zod'].map((name) => ({
  name,
  message: 'Import by subpath: the package root bundles every module.',
}));

const NO_PARENT = { regex: '^\\.\\./', message: 'Use the @/ alias.' };
const NO_DEV = { regex: '^(@dev|\\./dev)/', message: 'Only tests, e2e and benchmarks import dev.' };
const NO_ADAPTERS = { regex: '^@/adapters/', message: 'Only entry points import adapters.' };
const NO_COMPONENTS = {
  regex: '^@/(components|hooks)/',
  message: 'Data flows from the UI to the database, not back.',
};
const NO_SERVICES = { regex: '^@/services/', message: 'Call a service through a hook.' };
const NO_DATABASE = {
  regex: '^(@/database/|drizzle-orm)',
  allowTypeImports: true,
  message: 'Run a query through a hook.',
};
const NO_QUERY_HOOKS = { regex: '^@/hooks/(?!use)', message: 'components/common runs no query.' };
const NO_FRAMEWORKS = {
  regex: '^(react|expo|@expo|drizzle-orm|@/(database|stores|dependencies))',
  message: 'domain imports no React, Expo or SQL.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOTS, patterns: [NO_PARENT, NO_DEV, ...patterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(aria-label|placeholder|message|caption|subtitle|title|label|.+Label)$/]';
const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  `${TEXT_ATTRIBUTE} > Literal[value=/[A-Za-z]/]`,
].map((selector) => ({ selector, message: 'UI text belongs in src/i18n.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'android/',
    'ios/',
    'src/database/migrations/',
  ]),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.strict,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
    ],
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react/prop-types': 'off',
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...LITERAL_TEXT_SELECTORS],
    },
  },
  restrictImports(['index.tsx'], []),
  restrictImports(['src/**'], [NO_ADAPTERS]),
  restrictImports(['app/**', 'src/components/**'], [NO_ADAPTERS, NO_DATABASE]),
  restrictImports(
    ['src/components/common/**'],
    [NO_ADAPTERS, NO_DATABASE, NO_SERVICES, NO_QUERY_HOOKS],
  ),
  restrictImports(['src/services/**'], [NO_ADAPTERS, NO_COMPONENTS]),
  restrictImports(['src/database/**'], [NO_ADAPTERS, NO_COMPONENTS, NO_SERVICES]),
  restrictImports(['src/domain/**'], [NO_ADAPTERS, NO_COMPONENTS, NO_SERVICES, NO_FRAMEWORKS]),
  {
    files: [...TEST_FILES, 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
);
