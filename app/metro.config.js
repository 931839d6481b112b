const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The contract and node_modules live at the root of the workspace.
module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.dirname(__dirname)] });
