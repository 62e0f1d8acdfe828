const standIns = require('./preview/standIns');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: {
    '\\.(jsx?|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native.*|@react-navigation|standard-navigation|@shopify/flash-list|@noble|uuid|react-error-boundary)/)',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(standIns.map(([name, path]) => [`^${name}$`, path])),
    '/filePart$': '<rootDir>/src/services/filePart.web.js',
  },
  setupFiles: ['fake-indexeddb/auto', './__tests__/support/setup.js'],
  testTimeout: 120_000,
};
