const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@legendapp/motion',
  '@exodus/bytes',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  moduleNameMapper: { '^test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

/** Code that does not depend on React Native runs once. */
const systemsProject = {
  ...sharedOptions,
  displayName: 'systems',
  testMatch: ['**/*.test.ts', '!**/native-modules/**'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/console.js'],
};

/** Screens and native adapters run as each platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['**/*.test.tsx', '**/native-modules/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: '<rootDir>/test/setup/resolver.js',
    globalSetup: '<rootDir>/test/setup/compileStyles.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/console.js', '<rootDir>/test/setup/platform.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [systemsProject, createPlatformProject('ios'), createPlatformProject('android')],
};
