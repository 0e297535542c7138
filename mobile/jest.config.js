const ES_MODULE_PACKAGES = ['immer', '@reduxjs', 'react-redux', 'redux', 'reselect', 'victory', 'lucide', '@hookform'];

function project(platform) {
  const { watchPlugins: _onlyAtTheRoot, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [skipPackages, ...skipTools] = preset.transformIgnorePatterns;
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [skipPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`), ...skipTools],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@shared/(.*)$': '<rootDir>/../shared/$1',
      // There is no XMLHttpRequest here, so requests go out through Node.
      '^axios$': require.resolve('axios'),
    },
  };
}

// A file's first test also compiles the app, which is slow until jest has cached it.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000, maxWorkers: 2 };
