const { createJestProject, TEST_TIMEOUT_MS } = require('../createJestProject');

const SUPPORT_DIRECTORY = '<rootDir>/test/acceptance/support';

function createAcceptanceProject(platform) {
  const project = createJestProject(platform, ['<rootDir>/test/acceptance/*.test.ts']);
  return {
    ...project,
    globalSetup: `${SUPPORT_DIRECTORY}/startServerProcesses.js`,
    globalTeardown: `${SUPPORT_DIRECTORY}/stopServerProcesses.js`,
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, `${SUPPORT_DIRECTORY}/setup.ts`],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: TEST_TIMEOUT_MS,
  projects: ['ios', 'android'].map(createAcceptanceProject),
};
