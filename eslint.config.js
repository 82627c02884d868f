import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Zones in which each row of folders may import only its own row and the rows below it. */
const downward = (base, rows) =>
  rows.slice(1).map((row, index) => ({
    target: row.map((folder) => base + folder),
    from: rows.slice(0, index + 1).flatMap((above) => above.map((folder) => base + folder)),
  }));

const zones = [
  ...downward('', [
    ['e2e', 'bench', 'drill'],
    ['dev'],
    ['packages/api/src', 'packages/mobile/app', 'packages/mobile/src'],
    ['packages/shared'],
  ]),
  { target: 'packages/mobile', from: 'packages/api' },
  { target: 'packages/api', from: 'packages/mobile' },
  ...downward('packages/api/src/', [
    ['account'],
    ['associations', 'exports'],
    ['members', 'statements', 'lookup'],
    [
      'documents',
      'plates',
      'passes',
      'billing',
      'tickets',
      'move-requests',
      'announcements',
      'invites',
      'auth',
    ],
    ['gate'],
    ['notifications', 'history', 'uploads'],
    ['lib', 'adapters'],
  ]),
  ...downward('packages/mobile/', [
    ['app'],
    ['src/features'],
    ['src/components', 'src/contexts'],
    ['src/lib', 'src/theme'],
  ]),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.data/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['packages/mobile/**/*.{js,jsx}', 'dev/app/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        { name: 'date-fns', message: 'Import date-fns/<function>.' },
        { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
      ],
    },
  },
  { files: ['packages/mobile/test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  { files: ['{e2e,bench}/**/*.js'], languageOptions: { globals: globals.browser } },
];
