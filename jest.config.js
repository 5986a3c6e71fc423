const SCRIPTS = '\\.[jt]sx?$';

/** Smoke tests of the iOS and Android JavaScript paths. Vitest runs every other test. */
module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => {
    const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
    return {
      preset: `jest-expo/${platform}`,
      displayName: platform,
      roots: ['<rootDir>/src', '<rootDir>/app'],
      testMatch: ['**/*.smoke.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      // The source, as Metro picks it. In the CommonJS build, Babel does not find the swipe's worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
      },
      transform: { [SCRIPTS]: ['babel-jest', { ...transform[SCRIPTS][1], presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@shopify|')),
    };
  }),
};
