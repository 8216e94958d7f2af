const path = require('node:path');

// Keeps Node's `fetch`. Under Jest, Expo's own is a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// The first render transforms React Native's lazy imports, which takes long on a cold cache.
const TEST_TIMEOUT_MS = 60_000;

const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

/** Returns a Jest project that runs `testMatch` under the jest-expo preset of `platform`. */
function createJestProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(require.resolve('../package.json')),
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/PhoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    // One copy of the library for every entry point, so that they share its handler registry.
    moduleNameMapper: {
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { createJestProject, TEST_TIMEOUT_MS };
