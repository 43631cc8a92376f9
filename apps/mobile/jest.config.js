const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

/** Packages published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@hookform',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
  'standard-navigation',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': path.join(lucideDirectory, 'icons/$1.js'),
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

/** @type {import('jest').Config} */
module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    // Screen tests run on both platforms.
    { ...sharedConfig, preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
