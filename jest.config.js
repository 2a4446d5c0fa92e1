const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
];

const BABEL_TRANSFORM = ['babel-jest', { presets: ['babel-preset-expo'] }];

module.exports = {
  // The first render compiles React Native, which is slow on a cold cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'domain',
      roots: ['<rootDir>/domain'],
      transform: { '\\.ts$': BABEL_TRANSFORM },
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      setupFiles: ['<rootDir>/dev/testing/setupJest.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': BABEL_TRANSFORM },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
