const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// The contract and node_modules live at the root of the workspace.
const config = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [path.dirname(__dirname)] });

// Adds the debug id that links a bundle to its source map, and excludes Sentry's browser-only packages.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
