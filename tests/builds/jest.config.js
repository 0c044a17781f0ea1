module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/builds/**/*.test.ts'],
  moduleNameMapper: { '^@src/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  globalSetup: '<rootDir>/tests/builds/harness/setup.ts',
  // The test files share their builds through the disk, so they take turns.
  maxWorkers: 1,
  testTimeout: 600_000,
};
