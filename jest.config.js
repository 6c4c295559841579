// A fixed device time zone with DST, so that results do not depend on the machine.
process.env.TZ = 'America/New_York';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts', '<rootDir>/dev'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/contract/'],
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
};

function buildPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|lucide-react-native|d3-))',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
  };
}

module.exports = {
  projects: [nodeProject, buildPlatformProject('ios'), buildPlatformProject('android')],
  // The first render of a suite compiles React Native, which is slow on a cold cache.
  testTimeout: 120_000,
};
