const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.dirname(__dirname), {
  skipPlugins: false,
  isPublicConfig: true,
});

module.exports = {
  // Asset paths are relative to the project root, which is one level deeper here.
  ...JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/')),
  platforms: ['ios', 'android', 'web'],
};
