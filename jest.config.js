/** Packages that ship only as ES modules or as source. */
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  'd3-',
  'internmap',
  'country-to-currency',
];

const shared = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.js',
    '^@/(.*)$': '<rootDir>/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
};

/** Screens and adapters run once as an iPhone and once as an Android phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupPhone.ts'],
  testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
});

const inNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  transform: { '\\.[jt]s$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/*.test.ts`),
});

module.exports = {
  // With a cold cache, the first render in a worker also transforms most of React Native.
  testTimeout: 180_000,
  projects: [
    inNode('logic', ['rules', 'utils', 'transfer', 'actions']),
    phone('ios'),
    phone('android'),
    inNode('native', ['native']),
  ],
};
