const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@noble/hashes',
  '@shopify/flash-list',
  'filename-reserved-regex',
  'filenamify',
  'flatbush',
  'flatqueue',
  'geoflatbush',
  'geokdbush',
  'polylabel',
  'robust-predicates',
  'tinyqueue',
];

const [expoPackagesPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `${expoPackagesPattern}(?!${ESM_PACKAGES.join('|')})`,
    ...otherPatterns,
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    testPathIgnorePatterns: ['<rootDir>/src/platform/native/'],
  };
}

function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/setup/phoneEnvironment.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.js',
      '<rootDir>/test/setup/mapModules.js',
      '<rootDir>/test/setup/testingLibrary.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 3,
  // A worker otherwise grows past 2 GB, and freeing that can exceed Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createNodeProject('node', ['**/*.test.ts', '!**/test/{contract,release}/**']),
    createNodeProject('release', ['<rootDir>/test/release/**/*.test.ts']),
    createNodeProject('contract', ['<rootDir>/test/contract/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
