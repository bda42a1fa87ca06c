// Packages that ship untranspiled React Native source or ES modules only.
const TRANSFORMED_PACKAGES = [
  '.*react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@op-engineering',
  '@siteed',
  '@formatjs',
  '@exodus',
  'kysely',
  'p-',
  '.*-excel-file',
];

module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    setupFiles: ['<rootDir>/test/native-module-mocks.js'],
    transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/react-native-(reanimated|worklets)/plugin/',
    ],
  })),
};
