const untranspiled = 'immer|react-redux|@reduxjs|@shopify/flash-list|gifted-charts-core';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    ...preset,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiled}|`),
    ),
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: 2, testTimeout: 120_000 };
