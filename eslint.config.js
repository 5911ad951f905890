const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The layers of src/, top first. A layer imports only from itself and from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'domain',
];

const LAYER_ZONES = LAYERS.slice(0, -1).map((layer, index) => ({
  from: `src/${layer}`,
  target: LAYERS.slice(index + 1).map((lowerLayer) => `src/${lowerLayer}`),
  // Every layer may read the route parameter types.
  except: layer === 'navigation' ? ['./types.ts'] : [],
  message: `Imports run down ${LAYERS.join(' > ')}.`,
}));

const RELEASE_ZONE = {
  from: ['dev', 'test', 'e2e', 'bench'],
  target: ['src', 'index.ts'],
  message: 'The release bundle contains nothing from dev/, test/, e2e/ or bench/.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API, although TypeScript accepts it.';

/** Globals, and their static members that Hermes lacks. */
const MISSING_HERMES_STATICS = {
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const RESTRICTED_PROPERTIES = [
  ...Object.entries(MISSING_HERMES_STATICS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
  ),
  { property: 'toSorted', message: HERMES_MESSAGE },
  { property: 'formatToParts', message: 'Hermes on iOS lacks NumberFormat.formatToParts.' },
  {
    property: 'withExclusiveTransactionAsync',
    message: 'It opens a second connection with foreign keys off. Use withTransactionAsync.',
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
      '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
      '[object.callee.object.name!="Object"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      'BinaryExpression > Literal[value="web"], SwitchCase > Literal[value="web"], ' +
      'CallExpression[callee.object.name="Platform"] Property[key.name=/^(native|web)$/]',
    message: 'src/ targets phones only. Pass a stand-in from dev/ through Services.',
  },
  {
    selector:
      'Literal[value=/INSERT OR REPLACE/i], TemplateElement[value.raw=/INSERT OR REPLACE/i]',
    message: 'INSERT OR REPLACE triggers delete cascades. Use ON CONFLICT DO UPDATE.',
  },
  {
    selector: 'CallExpression[callee.property.name="url"]',
    message: "yup's url() accepts ftp:// and rejects valid query strings. Parse with URL.",
  },
];

const RESTRICTED_GLOBALS = [
  { name: 'crypto', message: 'Hermes has no crypto global. Use expo-crypto.' },
  ...['document', 'indexedDB', 'localStorage', 'location', 'navigator', 'window'].map((name) => ({
    name,
    message: 'Browser globals belong in dev/.',
  })),
];

const RESTRICTED_IMPORTS = [
  ...['react-native-reanimated', 'react-native-worklets'].map((name) => ({
    name,
    importNames: ['runOnJS', 'runOnUI'],
    message: 'Deprecated. Use scheduleOnRN or scheduleOnUI from react-native-worklets.',
  })),
  {
    name: 'expo-image-manipulator',
    importNames: ['manipulateAsync'],
    message: 'Deprecated. Use ImageManipulator.manipulate.',
  },
  { name: 'expo-file-system/legacy', message: 'Use File, Directory and Paths.' },
  {
    name: 'react-native-view-shot',
    importNames: ['default'],
    message: 'ViewShot.capture() never settles after unmount. Use captureRef.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use the themed Dialog.' },
  ...[
    'lucide-react-native',
    '@expo-google-fonts/playfair-display',
    '@expo-google-fonts/source-sans-3',
  ].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'The index module adds megabytes to the bundle. Import one icon or weight by path.',
  })),
];

const UI_PACKAGE_PATTERN = {
  regex: '^@?(expo|jotai|react)',
  message: 'domain/ is pure TypeScript, without React, React Native or Expo.',
};

const TEST_FILES = ['**/__tests__/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent'],
          // Relative imports form one block, with `./` after `../`.
          pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'type-aware rules',
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './bench/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-deprecated': 'error',
      // React Navigation's global route types are declared by merging an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'code that ships to phones',
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...LAYER_ZONES, RELEASE_ZONE] },
      ],
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [UI_PACKAGE_PATTERN] }] },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no modules. Put a stand-in in dev/.' },
      ],
    },
  },
]);
