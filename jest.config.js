const { createJestProject, TEST_TIMEOUT_MS } = require('./test/createJestProject');

// The tests of code that branches on the platform, and those that render every screen.
const IOS_TESTS = [
  '<rootDir>/src/services/device/*.test.ts',
  '<rootDir>/src/components/OptionPicker.test.tsx',
  '<rootDir>/src/screens/accessibility.test.tsx',
  '<rootDir>/src/App.test.tsx',
];

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  projects: [
    createJestProject('android', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createJestProject('ios', IOS_TESTS),
  ],
};
