const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving time, so that range tests cover 23- and 25-hour days.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', '<rootDir>/test/e2e/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};

function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedConfig.moduleNameMapper },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  };
}

module.exports = {
  // With an empty cache, a worker's first screen test transforms the whole app.
  testTimeout: 300_000,
  // Each screen test file leaves its copy of React Native in the worker's memory.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        ...sharedConfig.testPathIgnorePatterns,
        '<rootDir>/lib/device/',
        '<rootDir>/test/release/',
      ],
    },
    {
      ...createPlatformProject('ios', iosPreset),
      testPathIgnorePatterns: [...sharedConfig.testPathIgnorePatterns, '\\.android\\.test\\.'],
    },
    createPlatformProject('android', androidPreset),
    {
      ...sharedConfig,
      displayName: 'release',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
    },
  ],
};
