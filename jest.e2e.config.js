const [unitProject] = require('./jest.config').projects;

module.exports = {
  ...unitProject,
  displayName: 'e2e',
  testMatch: ['**/*.e2e.ts'],
  // The first page load waits for Metro to build the bundle.
  testTimeout: 300_000,
};
