import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A layer may import only itself and the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/providers',
  'src/atoms',
  'src/autosave',
  'src/backup',
  'src/pdf',
  'src/attachments',
  'src/storage',
  'src/services',
  'src/utils',
  'src/lib',
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS.filter((layer) => layer !== 'src/services'), from: 'src/services/device' },
  { target: [...LAYERS, 'modules', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'ios', 'android'] },
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    languageOptions: { globals: globals.node },
    rules: { 'simple-import-sort/imports': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['{app,src,modules,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      ...importPlugin.configs.typescript.settings,
      'import/resolver': { typescript: true },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/newline-after-import': ['error', { considerComments: true }],
      'import/no-duplicates': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch', 'Buffer'],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'It stays visible above the lock screen. Use useActionSheet or useSheet.',
        },
      ],
    },
  },
);
