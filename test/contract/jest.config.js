const { projects } = require('../../jest.config');

if (!process.env.CONTRACT_DATA_DIR) {
  throw new Error('CONTRACT_DATA_DIR is not set. Set it to the directory that contains nws/ and reference/.');
}

// Far from most reference places, so that any use of the device's time zone fails.
process.env.TZ = 'Asia/Kathmandu';

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  moduleNameMapper: projects[0].moduleNameMapper,
  testEnvironment: 'node',
};
