const path = require('node:path');

const { expo } = require('../app.json');

const config = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: './assets/favicon.png' },
};

/**
 * Asset paths are relative to the repository root. A `../` prefix is not enough: Expo CLI reads
 * the favicon relative to the working directory, and appends the icon path to a URL.
 */
function resolveAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? path.resolve(__dirname, '..', value) : value;
}

module.exports = JSON.parse(JSON.stringify(config), resolveAssetPath);
