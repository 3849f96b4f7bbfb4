// These ship as source or as ES modules only, so Babel must see them.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.js'],
  // Their phone builds need React Native's networking, which Jest stubs. Node's reaches a server.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/testing/phone.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  testTimeout: 180_000,
};
