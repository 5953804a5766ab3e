/** Packages that ship untranspiled JSX or ES modules. Each name also matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
    fakeTimers: { enableGlobally: true },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/loadStyles.ts',
      '^@/(.*)$': '<rootDir>/$1',
      // Metro bundles the gesture handler's source. Its compiled copy has no worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also transforms and loads the whole app.
  testTimeout: 180_000,
};
