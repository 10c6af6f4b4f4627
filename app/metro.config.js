const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
const root = process.env.APP_VARIANT === 'child' ? './src/ChildApp' : './src/ParentApp';

// Choosing the root here keeps each app's screens out of the other's bundle. Metro caches no
// resolutions, and keys its transforms by the base URL, so the two apps can share one cache.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'app-root' ? root : name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
