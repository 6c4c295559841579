const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// The app's own config, with its asset paths rebased and the browser preview added.
const rebasedConfig = JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...rebasedConfig,
  _internal: undefined,
  platforms: [...exp.platforms, 'web'],
  web: { favicon: rebasedConfig.icon },
};
