const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The address is inlined into the bundle, but Metro's own cache key does not include it.
  cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? '',
};
