const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for `projectRoot`: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] };

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // The default of 14 would make every rem-based class 12% smaller on a phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
