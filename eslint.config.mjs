import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'features',
  'services',
  'sync',
  'storage',
  'domain',
  'models',
  'devices',
  'locales',
  'utils',
];

const NO_DEV_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const NO_NATIVE_ADAPTERS = {
  regex: 'devices/native',
  message: 'Only entry files import devices/native.',
};
const NO_DEVICE_LIBRARIES = {
  regex:
    '^(@sentry/|@react-native-(async-storage|community|documents)/|react-native-(ble-manager|bluetooth-classic|file-access|nitro|permissions|share|view-shot|vision-camera)|@env$)',
  message: 'Use the interfaces in src/devices.',
};
const NO_FIREBASE = {
  regex: '^@?firebase',
  message: 'Only src/sync imports Firebase.',
};
const NO_REACT = {
  regex: '^(react|react-native|react-redux|@tanstack/.*)$',
  message: 'This layer must run without React.',
};
const HEADLESS_LAYERS = ['services', 'sync', 'storage', 'domain', 'models'];

function createLayerConfig(layer, index) {
  const upperLayers = LAYERS.slice(0, index).map(upperLayer => ({
    regex: `^(\\.\\./)+${upperLayer}(/|$)`,
    message: `src/${layer} must not import src/${upperLayer}.`,
    allowTypeImports: upperLayer === 'navigation',
  }));
  const patterns = [
    ...upperLayers,
    NO_DEV_CODE,
    ...(layer === 'devices' ? [] : [NO_NATIVE_ADAPTERS, NO_DEVICE_LIBRARIES]),
    ...(layer === 'sync' || layer === 'devices' ? [] : [NO_FIREBASE]),
    ...(HEADLESS_LAYERS.includes(layer) ? [NO_REACT] : []),
  ];
  const paths = [
    {
      name: '@react-native-async-storage/async-storage',
      importNames: ['default'],
      message: 'The default export is the legacy store: writes are not atomic.',
    },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns, paths}]},
  };
}

export default [
  {
    ignores: [
      'android',
      'ios',
      'out',
      '.dev-data',
      'functions/lib',
      'test-results',
      'playwright-report',
    ],
  },
  js.configs.recommended,
  ...typescript.configs.strict,
  {
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/e2e/**', 'bench/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['test/**', 'bench/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['index.js', 'src/*.{ts,tsx}', 'functions/src/**'],
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns: [NO_DEV_CODE]}]},
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Pass the time in.'},
        {object: 'Math', property: 'random', message: 'Pass the value in.'},
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    plugins: {i18next},
    rules: {'i18next/no-literal-string': 'error'},
  },
];
