const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
  'd3-',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  fakeTimers: { enableGlobally: true },
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/setUpLibraries.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
};
