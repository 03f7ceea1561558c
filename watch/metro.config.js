const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Expo watches the workspaces but not their root, which holds the shared source.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
