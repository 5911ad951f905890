const preset = require('jest-expo/jest-preset');

const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'sonner-native',
  'polylabel',
  'tinyqueue',
];

// Tests run the code that ships, so React Compiler is on here as it is in app.json.
const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
const caller = { ...babelOptions.caller, supportsReactCompiler: true };
const transform = [transformer, { ...babelOptions, caller }];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/bench'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFiles: ['<rootDir>/test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
  transform: { '\\.[jt]sx?$': transform, '\\.mjs$': transform },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  // The first render in a test file transforms React Native when the cache is cold.
  testTimeout: 120_000,
};
