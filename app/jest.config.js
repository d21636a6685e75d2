/** Every test runs once as each phone. */
module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.svg$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|nativewind|lucide-react-native))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
