const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: 'frontend',
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: require.resolve('react-native-worklets/jest/resolver'),
    setupFiles: [require.resolve('react-native-gesture-handler/jestSetup')],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/src/services/device/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{frontend,backend,protocol,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/services/device/'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    createPhoneProject('ios', ['<rootDir>/**/*.test.tsx', ...BOTH_PLATFORM_TESTS]),
    createPhoneProject('android', BOTH_PLATFORM_TESTS),
  ],
};
