process.env.EXPO_PUBLIC_API_URL = 'https://regulars.test';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
// Screens label a time whose offset differs from the device's, so the machine's zone must not count.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['<rootDir>/test/support/mock-native-modules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty-stylesheet.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transpiles and imports the routes that it renders, which
  // takes over a minute with a cold cache on two busy cores.
  testTimeout: 180_000,
};
