const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  '@reduxjs',
  'react-redux',
  'immer',
];

const SETUP_FILES = ['<rootDir>/test/failOnConsoleOutput.ts'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: SETUP_FILES,
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  // The first render in a test file loads and transforms the whole app.
  testTimeout: 120_000,
  // On two cores Jest's default is one process, whose memory grows with each test file that loads the app.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'scripts',
      roots: ['<rootDir>/scripts'],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: SETUP_FILES,
    },
  ],
};
