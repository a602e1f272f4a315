// Madrid has clock changes and is not UTC, so date mistakes show up in every test.
process.env.TZ = 'Europe/Madrid';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

/** Packages that ship untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lottie-react-native',
  '@exodus/bytes',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

const ADAPTER_TESTS = '<rootDir>/src/adapters/**/*.test.{ts,tsx}';

function createPlatformProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    transformIgnorePatterns,
    moduleNameMapper: {
      ...moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,server,plugins,benchmarks}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject('ios', ['<rootDir>/src/**/*.test.tsx', ADAPTER_TESTS]),
    createPlatformProject('android', [
      '<rootDir>/src/__tests__/acceptance/*.test.tsx',
      ADAPTER_TESTS,
    ]),
  ],
  collectCoverageFrom: ['{app,src,server}/**/*.{ts,tsx}', '!src/__tests__/**', '!**/*.{d,test}.*'],
  coverageThreshold: { global: { branches: 80, functions: 80, lines: 80, statements: 80 } },
  coverageReporters: ['text-summary', 'json-summary'],
};
