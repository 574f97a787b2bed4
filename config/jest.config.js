const PACKAGES_SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/react-native-skia',
  '@litertjs',
  'standard-navigation',
  'vision-camera-resize-plugin',
];

module.exports = {
  rootDir: '..',
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/scripts'],
  testMatch: ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/config/jest.setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
    // The React Native build of axios cannot reach a loopback server from Node.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_SHIPPED_UNCOMPILED.join('|')})`],
  collectCoverageFrom: ['src/{features,shared}/**/*.{ts,tsx}'],
  // V8's, so that the worklets under test are compiled just as they are for a phone.
  coverageProvider: 'v8',
  coverageReporters: ['text-summary'],
  // Raise these as coverage grows, and never lower them.
  coverageThreshold: { global: { lines: 89, branches: 96, functions: 93 } },
  // The first test of a file that renders the router compiles the whole app.
  testTimeout: 120_000,
};
