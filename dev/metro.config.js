const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/].flat();

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'app/globals.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
