const { getDefaultConfig } = require('expo/metro-config');
const release = require('../../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);
// Modules load as late here as in a release, so that a fault which depends on that shows in development too.
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
