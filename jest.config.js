const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/emptyModule.ts',
  '^@/(.*)$': '<rootDir>/$1',
};
const roots = ['<rootDir>/test'];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    testMatch: ['<rootDir>/test/{components,hooks,screens,services,store}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify/flash-list|yoga-layout))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a file also pays for transforming the routes that it renders.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      roots,
      moduleNameMapper,
      testMatch: ['<rootDir>/test/{config,domain,utils}/**/*.test.ts'],
      // Babel would rewrite the EXPO_PUBLIC_ variable that app.config.js reads from Node.
      transformIgnorePatterns: ['/node_modules/', '<rootDir>/app.config.js'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
