import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_FILES = ['{,watch/}index.ts', '{,watch/}{src,modules}/**/*.{ts,tsx}'];

const SHARED_WITH_WATCH = [
  'domain',
  'services/storage',
  'services/sync',
  'services/platform',
  'features/charts',
  'features/monitor',
  'features/log',
  'components/primitives',
  'components/charts',
  'hooks',
  'theme',
  'i18n',
];

/** Returns the zone in which `layer` of either app may not import any of `higherLayers`. */
function createLayerZone(layer, higherLayers) {
  const getPaths = (name) => [`./src/${name}`, `./watch/src/${name}`];
  return {
    target: getPaths(layer),
    from: higherLayers.flatMap(getPaths),
    message: 'Imports point one way: screens, features and state, services, domain.',
  };
}

const IMPORT_ZONES = [
  { target: './src/domain', from: './src', except: ['./domain'] },
  createLayerZone('services', [
    'state',
    'features',
    'hooks',
    'components',
    'screens',
    'navigation',
  ]),
  createLayerZone('state', ['components', 'screens', 'navigation']),
  createLayerZone('features', ['components', 'screens', 'navigation']),
  createLayerZone('hooks', ['state', 'components', 'screens', 'navigation']),
  createLayerZone('components', ['screens', 'navigation']),
  { target: ['./index.ts', './src', './modules'], from: ['./watch', './dev', './test'] },
  { target: './watch', from: ['./dev', './test'] },
  {
    target: ['./watch/index.ts', './watch/src'],
    from: './src',
    except: SHARED_WITH_WATCH.map((directory) => `./${directory}`),
    message: 'The watch imports only the shared directories of src/.',
  },
];

const MISSING_IN_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
]
  .map((property) => ({ object: 'Intl', property }))
  .concat([{ property: 'toSorted' }, { object: 'Object', property: 'groupBy' }])
  .map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig(
  { ignores: ['**/android/', '**/dist/', '**/.expo/', 'coverage/'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: './tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'FinalizationRegistry',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', property: 'OS', message: 'Both apps target Android only.' },
        ...MISSING_IN_HERMES,
      ],
    },
  },
  {
    files: ['{src,watch/src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*Adapter.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: 'Adapter$', message: 'Only the entry points of the apps import adapters.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'The domain is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name=/^(Date|performance)$/][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain reads no clock; pass the time as a parameter.',
        },
      ],
    },
  },
  {
    // Testing Library uses the same renderer, but needs React's development build.
    files: ['dev/bench/renderApp.tsx'],
    rules: { '@typescript-eslint/no-deprecated': 'off' },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [tseslint.configs.disableTypeChecked, jest.configs['flat/recommended']],
  },
);
