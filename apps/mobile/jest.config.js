const ESM_PACKAGES =
  '(@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|react-redux|immer|lucide|i18n-js|make-plural|uuid)';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  fakeTimers: { enableGlobally: true },
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
});

// The first test of a file also pays for compiling the app.
module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(createProject) };
