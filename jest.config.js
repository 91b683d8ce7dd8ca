const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@shopify/flash-list',
  'nativewind',
  'sonner-native',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
};

function createAppProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

// A `.test.ts` file runs once in Node. A `.test.tsx` file renders, and runs under both presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
