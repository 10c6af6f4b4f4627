import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const workspace = (name) => ({
  regex: `^(@chores/${name}|(\\.\\./)+${name}/src)(/|$)`,
  message: 'The app and the server share code only through core, which imports neither.',
});

const IO = {
  regex:
    '^(node:|(fs|path|os|net|http|https|child_process|axios|pg|react|fastify)(/|$)|react-|expo|drizzle)',
  message: 'core holds schemas and pure rules, with no I/O.',
};

const BARRELS = [
  'date-fns',
  '@expo/vector-icons',
  '@expo-google-fonts/nunito',
  'react-native-calendars',
  'react-native-gifted-charts',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need: the whole package would be bundled.',
}));

const NATIVE_ALERT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Alert does nothing on the web. Use confirm() or toast().',
};

/** The app's folders. A file imports from its own layer and from those after it. */
const LAYERS = [
  ['navigation', 'providers'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['offline', 'stores', 'gateways'],
  ['api'],
  ['utils', 'constants', 'assets'],
];

const layersBefore = (index) => ({
  regex: `^(@/|(\\.\\./)+)(${['\\w+App', ...LAYERS.slice(0, index).flat()].join('|')})(/|$)`,
  message: `Imports run one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
});

const banImports = (options) => ({
  '@typescript-eslint/no-restricted-imports': ['error', options],
});

const banInApp = (...patterns) =>
  banImports({ paths: [...BARRELS, NATIVE_ALERT], patterns: [workspace('server'), ...patterns] });

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/coverage/', 'playwright-report/', 'test-results/']),
  { ignores: ['app/**'], extends: [tseslint.configs.recommended] },
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // TypeScript makes these checks, and much sooner.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': 'error',
      // Quotes in JSX text are plain text in React Native.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['app/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['app/src/**/*.{ts,tsx}'], ignores: TESTS, rules: banInApp() },
  LAYERS.map((folders, index) => ({
    files: folders.map((folder) => `app/src/${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: banInApp(layersBefore(index)),
  })),
  {
    files: ['{app,core,server}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx'],
          alias: { '@': [`${import.meta.dirname}/app/src`] },
        }),
      ],
    },
    rules: { 'import-x/no-cycle': ['error', { includeTypes: true, ignoreExternal: true }] },
  },
  { files: ['server/**/*.ts'], rules: banImports({ patterns: [workspace('app')] }) },
  {
    files: ['core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...banImports({ paths: BARRELS, patterns: [workspace('app'), workspace('server'), IO] }),
      'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'setTimeout'],
    },
  },
  {
    files: ['{app,server}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
);
