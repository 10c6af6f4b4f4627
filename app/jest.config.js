const { availableParallelism } = require('node:os');

const ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'uuid',
  'uqr',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 30_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};
