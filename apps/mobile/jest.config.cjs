const path = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

const inPackage = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const project = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: [`<rootDir>/tests/${tests}`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns,
  moduleNameMapper: {
    // The tests make real requests, which the React Native build of axios can't do under Node.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^react-native-draggable-flatlist$': inPackage('react-native-draggable-flatlist', 'src'),
  },
});

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [project('ios', '**/*.test.ts?(x)'), project('android', 'acceptance/*.test.ts?(x)')],
};
