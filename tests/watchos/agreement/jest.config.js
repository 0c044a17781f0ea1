const [logic] = require('../../../jest.config').projects;

module.exports = {
  ...logic,
  displayName: 'watchos',
  rootDir: '../../..',
  testMatch: ['<rootDir>/tests/watchos/agreement/*.test.ts'],
  // Each file starts the Swift core, and Swift lets one command at a time use its build folder.
  maxWorkers: 1,
  testTimeout: 600_000,
  verbose: true,
};
