const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The virtual environment has tens of thousands of files that Metro would otherwise watch.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'app/globals.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
