module.exports = {
  // Each worker would compile React Native for itself.
  maxWorkers: 1,
  preset: '@react-native/jest-preset',
  roots: ['test/screens'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/screens/setup.ts'],
  // These packages are published as source or as ES modules.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: ['node_modules/(?![^/]*react-(native|navigation)|uuid|memoize-one/)'],
};
