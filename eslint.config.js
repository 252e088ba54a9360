import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TOOLING = { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'The product never imports its tooling.' };
const SERVER = { regex: '^(@walkboard|(\\.\\./)+\\.\\.)/server/', message: 'Share code through domain.' };
const APP = { regex: '^(@walkboard|(\\.\\./)+\\.\\.)/app/', message: 'Share code through domain.' };
const API_HOOKS = 'Screens reach the server through hooks/api.';

/** These pass the type check, Node and Chromium, and would first fail on a phone. */
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((member) => ({
  ...member,
  message: 'Hermes, which runs the app on phones, cannot be relied on for it.',
}));

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'data',
    'test-results',
    'app/android',
    'app/ios',
    'app/expo-env.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['app/**'],
    extends: [expo],
    // The type check already resolves every import, and far more quickly.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  tseslint.configs.recommended,
  {
    files: ['{app,bench,dev,domain,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['app/*.js', 'test/components/**', 'test/standIns/memoryServer/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  forbid(['domain/**'], TOOLING, SERVER, APP, { regex: '^(node:|react)', message: 'domain does no I/O.' }),
  forbid(['server/**'], TOOLING, APP),
  forbid(['app/**'], TOOLING, SERVER),
  forbid(
    ['app/src/{screens,components}/**'],
    TOOLING,
    SERVER,
    { regex: '^(axios|@tanstack/|@/api/(?!ApiError))', allowTypeImports: true, message: API_HOOKS },
    { regex: '/useAccount$', importNames: ['useAccount'], message: API_HOOKS },
    { regex: '/api/core$', allowImportNames: ['useEditTime'], message: API_HOOKS },
    {
      regex: '^react-native$',
      importNames: ['Alert'],
      message: 'It does nothing in a browser. Use confirm().',
    },
  ),
  {
    files: ['{app,domain}/src/**'],
    ignores: ['**/*.web.*', '**/*.test.ts'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in the theme.' },
        ...['JSXText[value=/\\S/]', 'JSXExpressionContainer > Literal'].map((text) => ({
          selector: `JSXElement[openingElement.name.name=/^(View|Stack|Row)$/] > ${text}`,
          message: 'A phone draws text only inside a Text.',
        })),
      ],
    },
  },
);
