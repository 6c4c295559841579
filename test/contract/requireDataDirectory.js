const { existsSync } = require('node:fs');
const path = require('node:path');

module.exports = function requireDataDirectory() {
  const directory = process.env.CONTRACT_DATA_DIR;
  if (directory && existsSync(path.join(directory, 'nws'))) return;
  const problem = directory ? `"${directory}" has no nws/` : 'is not set';
  throw new Error(`CONTRACT_DATA_DIR ${problem}. Set it to the directory that contains nws/ and reference/.`);
};
