import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.spec.ts', '**/*.spec.tsx', 'tests/**'];
const MAY_IMPORT = {
  app: ['components', 'lib', 'core'],
  components: ['lib', 'core'],
  lib: ['core'],
  core: [],
  server: ['core'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'tests', 'scripts'];

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: FOLDERS.filter((folder) => folder !== layer && !allowed.includes(folder)).map((folder) => `./${folder}`),
  message: 'Imports run app → components → lib → core ← server.',
}));

export default defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-output', 'data'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // The type checker covers these, and they parse every imported package to do it again.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['{app,components,lib,core,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*', 'axios'] }],
      'no-restricted-globals': ['error', 'fetch', 'process', 'window', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
]);
