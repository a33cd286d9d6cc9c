const PUBLISHED_UNCOMPILED = [
  '@react-native',
  '@react-navigation',
  '@expo',
  '@shopify/flash-list',
  'expo',
  'react-native',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // axios's build for phones needs XMLHttpRequest, and socket.io's needs WebSocket.
  moduleNameMapper: Object.fromEntries(
    ['axios', 'socket.io-client', 'engine.io-client', 'ws'].map((name) => [
      `^${name}$`,
      require.resolve(name),
    ]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!(${PUBLISHED_UNCOMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/test/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/support/stopServer.mjs',
  projects: [project('ios'), project('android')],
};
