const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  'phosphor-react-native',
  '@shopify/flash-list',
  '@gorhom',
  '@noble',
  '@scure',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/test'],
    testMatch: ['**/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/stylesheet.ts',
      '^@/(.*)$': '<rootDir>/app/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/modal.ts',
      '<rootDir>/test/setup/statusBar.ts',
      '<rootDir>/test/setup/testingLibrary.ts',
    ],
  };
}

// Differs from the test school's zone, so that formatting in the phone's zone fails a test.
process.env.TZ = 'Asia/Seoul';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transpiling React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves a core idle, which on a two-core machine is half of it.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: '1.5GB',
};
