const { availableParallelism } = require('node:os');

// Packages that ship ES modules, JSX or Flow, which Jest cannot load untransformed.
const ESM_PACKAGES = ['p-limit', 'yocto-queue', 'uuid'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFilesAfterEnv: ['<rootDir>/test/setup/collectGarbage.ts'],
    transform: { '\\.[jt]sx?$': '<rootDir>/test/setup/nodeTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ESM_PACKAGES.join('|')})/)`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test/phone,test/acceptance}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
    // Timers run only when findBy or waitFor advances them, so no update happens outside act().
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  // The first test of a phone suite also transforms React Native when the cache is cold.
  testTimeout: 120_000,
  // Each phone suite loads React Native again, so a worker is replaced before it exhausts its heap.
  workerIdleMemoryLimit: '1.5GB',
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    createNodeProject('node', [
      '<rootDir>/{core,functions,website,dev,scripts,test/node}/**/*.test.ts',
    ]),
    createNodeProject('backend', ['<rootDir>/test/{rules,integration}/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
