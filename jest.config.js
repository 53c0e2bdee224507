// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@?firebase',
  'supercluster',
  'kdbush',
  'uuid',
  'react-error-boundary',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native', '<rootDir>/apps/native'],
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    testEnvironment: '<rootDir>/test/native/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.tsx'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
