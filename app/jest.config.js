const { readdirSync, readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { dirname, join, parse } = require('node:path');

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
  'uuid',
  'uqr',
];

/** The tests that tell iOS from Android, or that import or lie beside a file that does. */
function testsThatDifferByPhone() {
  const source = join(__dirname, 'src');
  const files = readdirSync(source, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => join(source, name))
    .map((path) => ({ path, code: readFileSync(path, 'utf8') }));
  const differing = files.filter(
    ({ path, code }) =>
      /\.(ios|android)\./.test(path) || /'ios'|'android'|Platform\.select/.test(code),
  );
  const reaches = (test, { path }) =>
    dirname(path) === dirname(test.path) ||
    test.code.includes(`/${parse(path).name.split('.')[0]}'`);
  return files
    .filter((file) => /\.test\./.test(file.path) && differing.some((one) => reaches(file, one)))
    .map(({ path }) => path);
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  // Babel is slow, and only the app and the libraries written in Flow need it.
  transform: {
    '/node_modules/(?!react-native/|@react-native|jest-expo/).*\\.[jt]sx?$': [
      '<rootDir>/test/compileLibrary.js',
      { platform },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    `/node_modules/(?!(${ES_MODULES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), { ...project('android'), testMatch: testsThatDifferByPhone() }],
  testTimeout: 60_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};
