const UNTRANSPILED_PACKAGES = [
  '@formatjs',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native[^/]*',
];

/** Screens, components and native adapters, as `platformName` resolves and renders them. */
exports.createPhoneProject = platformName => ({
  displayName: platformName,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platformName, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: [
    '<rootDir>/test/jest/phoneSetup.js',
    '<rootDir>/test/jest/storageCleanup.js',
  ],
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});
