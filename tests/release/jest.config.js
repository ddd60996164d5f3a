module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  // Bundling both platforms with an empty Metro cache takes minutes.
  testTimeout: 900_000,
};
