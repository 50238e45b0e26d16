/** Packages that are published as ES modules or as untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@hyunbinseo',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...shared,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{app,components,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/{constants,db,domain,locales,store}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setupProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
