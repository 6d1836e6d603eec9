const packagesWithEsmSource = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@sayem314',
  '@reduxjs',
  '@hookform',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'immer',
  'uuid',
  'supercluster',
  'geokdbush',
  'kdbush',
  'tinyqueue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${packagesWithEsmSource.join('|')})/)`,
  ],
  testTimeout: 30_000,
};
