// Slow checks of what Expo generates. They run its commands and read the output.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/src/__tests__/build'],
  testMatch: ['**/*.build.ts'],
  testEnvironment: 'node',
  testTimeout: 900_000,
};
