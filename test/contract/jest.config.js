const { projects } = require('../../jest.config');

// Far from most reference places, so that any use of the device's time zone fails.
process.env.TZ = 'Asia/Kathmandu';

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  moduleNameMapper: projects[0].moduleNameMapper,
  globalSetup: '<rootDir>/test/contract/requireDataDirectory.js',
  testEnvironment: 'node',
};
