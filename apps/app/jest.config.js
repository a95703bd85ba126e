const shared = require('jest-expo/jest-preset');

/** These ship only ES modules to React Native, so Babel has to see them. */
const ES_MODULES = 'd3-|immer|@reduxjs|react-redux|lucide-react-native|@shopify|image-meta|@noble';

function project(platform) {
  const { watchPlugins, ...preset } = { ...shared, ...require(`jest-expo/${platform}/jest-preset`) };
  const [thirdParty, ...otherIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [thirdParty.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherIgnored],
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFilesAfterEnv: [
      '<rootDir>/src/testing/stand-ins.tsx',
      '<rootDir>/src/testing/capture-stand-ins.tsx',
      '<rootDir>/src/testing/call-stand-ins.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A file's first test also waits for Babel to see the whole app.
  testTimeout: 240_000,
  maxWorkers: 2,
};
