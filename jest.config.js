const { createJestProject, TEST_TIMEOUT_MS } = require('./test/createJestProject');

// These tests cover code that branches on the platform or calls a native module.
const PLATFORM_TESTS = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/device/*.test.ts'];

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  projects: [
    createJestProject('android', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createJestProject('ios', PLATFORM_TESTS),
  ],
};
