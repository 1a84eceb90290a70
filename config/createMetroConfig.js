const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** projectRoot is the directory whose package.json names the entry point. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // An export inlines this variable, but Metro's cache key does not include it.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  config.watchFolders = [repositoryRoot];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/](\.venv|\.\w+_cache|\.hypothesis|__pycache__)[\\/]/,
  ].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    // NativeWind's default of 14 would make every size smaller on a phone than on the web.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
