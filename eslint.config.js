const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** The directories of `frontend/src`. Each imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'theme',
  'importExport',
  'sync',
  'api',
  'db',
  'services',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./frontend/src/${layer}`,
    from: `./frontend/src/${higherLayer}`,
    except: layer === 'screens' ? ['./routeTypes.ts'] : [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'frontend/ios/', 'frontend/android/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@fendertag/**', group: 'external' }],
          'newlines-between': 'ignore',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and ESLint's versions parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: './frontend', from: ['./dev', './frontend/test'] }] },
      ],
      // Node and Chromium have these; Hermes does not.
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'WebAssembly', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
          (property) => ({ object: 'Intl', property }),
        ),
        { object: 'Object', property: 'groupBy' },
      ],
    },
  },
]);
