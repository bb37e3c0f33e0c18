const TRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@scure',
  'iconsax-react-nativejs',
  'nanoid',
  'nativewind',
];

function createProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/scripts'],
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    moduleNameMapper: {'\\.css$': '<rootDir>/dev/testing/emptyModule.js'},
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
