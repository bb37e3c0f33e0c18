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

function createProject(platform, otherPlatform, directories) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    roots: directories.map(directory => `<rootDir>/${directory}`),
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
  projects: [
    createProject('ios', 'android', ['src', 'scripts']),
    // The other directories have no platform branches, so their tests run once.
    createProject('android', 'ios', [
      'src/navigation',
      'src/platform',
      'src/screens',
    ]),
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
