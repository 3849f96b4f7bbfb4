const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's address is compiled in, and the cache would otherwise hand back an earlier one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
