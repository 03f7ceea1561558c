module.exports = {
  roots: ['<rootDir>/test/e2e'],
  testMatch: ['**/*.e2e.ts'],
  // The first page load waits for Metro to build the bundle.
  testTimeout: 300_000,
};
