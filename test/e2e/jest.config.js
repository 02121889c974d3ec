module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/e2e'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/e2e/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.mjs',
  // Only the module syntax is compiled: a function that is passed to `page.evaluate` must reach
  // Chromium without references to Babel's helpers.
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs']},
    ],
  },
  maxWorkers: 2,
  testTimeout: 120_000,
};
