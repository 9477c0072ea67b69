// Screen tests, run once as iOS and once as Android.

const esmPackages = [
  'marked',
  '@formatjs',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@rnmapbox',
];

function project(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!(@?react-native|@?expo|${esmPackages.join('|')}))`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@domain/(.*)$': '<rootDir>/domain/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/native-modules.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
