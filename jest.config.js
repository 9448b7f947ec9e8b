const { readdirSync } = require('node:fs');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Leaves Node's fetch in place, where Expo's would need its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const FAKES = 'tests/support/nativeFakes';
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'victory',
  'd3-',
  'internmap',
  'uuid',
  'p-limit',
  'yocto-queue',
];

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/tests/native/**/*.spec.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios|test-output)/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, ...preset.transformIgnorePatterns.slice(1)],
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    '\\.css$': '<rootDir>/tests/support/nativeStyles.ts',
    // Its phone build needs the phone's XMLHttpRequest.
    '^axios$': require.resolve('axios'),
  },
  setupFiles: [...preset.setupFiles, ...readdirSync(FAKES).map((file) => `<rootDir>/${FAKES}/${file}`)],
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  testTimeout: 180_000,
  maxWorkers: 2,
  // An app never ends by itself: its caches keep timers running.
  forceExit: true,
};
