const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [__dirname, path.join(__dirname, '../shared'), path.join(__dirname, '../node_modules')];
// The server's address is inlined into the bundle, so a cached transform must not outlive it.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
